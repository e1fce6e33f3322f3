import type { ReactNode } from 'react';

export function GuideScreen(): ReactNode {
  return null;
}
