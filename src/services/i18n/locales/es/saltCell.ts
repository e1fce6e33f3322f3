import type { saltCell as english } from '../en/saltCell';

export const saltCell: typeof english = {};
