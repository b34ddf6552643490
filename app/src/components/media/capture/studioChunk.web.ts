import { onDemand } from '../onDemand';

const load = async () => (await import('./Studio')).Studio;

export const Studio = onDemand(load);

/** Loads the camera's code early, since the connection may be gone when it is needed. */
export function preloadStudio(): void {
  load().catch(() => undefined);
}
