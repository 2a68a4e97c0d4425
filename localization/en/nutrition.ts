export const nutrition = {};

export const nutritionErrors = {};
