export { Studio } from './Studio';

/** A phone has the whole app already. */
export function preloadStudio(): void {}
