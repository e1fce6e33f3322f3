export const chemicals = {};
