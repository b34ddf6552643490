import type { Api } from '../../platform/http/api.ts';

export async function teamsRoutes(_app: Api): Promise<void> {}
