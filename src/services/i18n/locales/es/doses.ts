import type { doses as english } from '../en/doses';

export const doses: typeof english = {};
