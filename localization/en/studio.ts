export const studio = {};

export const studioErrors = {};
