import type { ComponentType } from 'react';

/** What to show in place of the app, if this is a wall link's page. Only a browser opens one. */
export function wallRoot(): ComponentType | undefined {
  return undefined;
}
