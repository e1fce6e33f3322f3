import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {};
