import { onDemand } from '../onDemand';

const load = async () => (await import('./Studio')).Studio;

export const Studio = onDemand(load);

/** For where a photo may be taken, since the connection may be gone by then. */
export function preloadStudio(): void {
  load().catch(() => undefined);
}
