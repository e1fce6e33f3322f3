export const testEditor = {};
