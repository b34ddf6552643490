import { useLayoutEffect } from 'react';

/** While a sheet covers another dialog, such as the viewer, takes that one out of everyone's reach. */
export function useInertDialogs(isCovering: boolean): void {
  useLayoutEffect(() => {
    if (!isCovering) return;
    // The sheet itself becomes a dialog only once it has faded in.
    const behind = document.querySelectorAll<HTMLElement>('[role=dialog]');
    behind.forEach((dialog) => (dialog.inert = true));
    return () => behind.forEach((dialog) => (dialog.inert = false));
  }, [isCovering]);
}
