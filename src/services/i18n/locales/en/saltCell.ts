export const saltCell = {};
