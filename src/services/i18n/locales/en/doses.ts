export const doses = {};
