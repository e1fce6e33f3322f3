import type { chemicals as english } from '../en/chemicals';

export const chemicals: typeof english = {};
