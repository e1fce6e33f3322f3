import type { ReactNode } from 'react';

export function GuideArticleScreen(): ReactNode {
  return null;
}
