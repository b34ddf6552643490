import type { Api } from '../../platform/http/api.ts';

export async function authRoutes(_app: Api): Promise<void> {}
