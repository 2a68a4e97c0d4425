export const mediaContracts = {};
