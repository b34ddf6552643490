import type { Api } from '../../platform/http/api.ts';

export async function inboxRoutes(_app: Api): Promise<void> {}
