import type { testEditor as english } from '../en/testEditor';

export const testEditor: typeof english = {};
