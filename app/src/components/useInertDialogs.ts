/** A phone shuts off whatever is behind a modal by itself. */
export function useInertDialogs(_isCovering: boolean): void {}
