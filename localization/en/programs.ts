export const programs = {};

export const programsErrors = {};
