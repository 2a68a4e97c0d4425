export const programsContracts = {};
