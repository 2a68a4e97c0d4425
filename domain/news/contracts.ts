export const newsContracts = {};
