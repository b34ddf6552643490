import { onDemand } from '../onDemand';

// Its gesture and animation libraries would not fit into the first load.
export const Viewer = onDemand(async () => (await import('./Viewer')).Viewer);
