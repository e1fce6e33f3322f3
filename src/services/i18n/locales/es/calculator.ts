import type { calculator as english } from '../en/calculator';

export const calculator: typeof english = {};
