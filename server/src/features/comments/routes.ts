import type { Api } from '../../platform/http/api.ts';

export async function commentsRoutes(_app: Api): Promise<void> {}
