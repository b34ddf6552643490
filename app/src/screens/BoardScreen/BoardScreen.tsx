import type { ReactElement } from 'react';

export function BoardScreen(): ReactElement | null {
  return null;
}
