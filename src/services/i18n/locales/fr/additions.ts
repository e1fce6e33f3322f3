import type { additions as english } from '../en/additions';

export const additions: typeof english = {};
