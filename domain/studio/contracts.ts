export const studioContracts = {};
