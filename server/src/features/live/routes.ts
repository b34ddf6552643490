import type { Api } from '../../platform/http/api.ts';

export async function liveRoutes(_app: Api): Promise<void> {}
