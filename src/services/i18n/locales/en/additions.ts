export const additions = {};
