import type { Api } from '../../platform/http/api.ts';

export async function mediaRoutes(_app: Api): Promise<void> {}
