import type { switcher as english } from '../en/switcher';

export const switcher: typeof english = {};
