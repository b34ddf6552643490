import type { ReactElement } from 'react';

export function HuddleScreen(): ReactElement | null {
  return null;
}
