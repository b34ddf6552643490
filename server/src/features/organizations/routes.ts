import type { Api } from '../../platform/http/api.ts';

export async function organizationsRoutes(_app: Api): Promise<void> {}
