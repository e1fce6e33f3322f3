import { createContext, useContext } from 'react';

import type { Formatter } from '../services/i18n/formatter';

export const FormatContext = createContext<Formatter | null>(null);

export function useFormat(): Formatter {
  const formatter = useContext(FormatContext);
  if (!formatter) throw new Error('useFormat requires a FormatContext ancestor');
  return formatter;
}
