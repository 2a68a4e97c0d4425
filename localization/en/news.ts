export const news = {};

export const newsErrors = {};
