export * from './laterScreens';

/** A phone has the whole app already. */
export function preloadScreens(): void {}
