import type { ReactElement } from 'react';

export function AlreadyFixedScreen(): ReactElement | null {
  return null;
}
