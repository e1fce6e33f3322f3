/** Bad input. Its message goes to standard error, with exit status 1. */
export class InputError extends Error {}
