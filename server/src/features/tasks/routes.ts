import type { Api } from '../../platform/http/api.ts';

export async function tasksRoutes(_app: Api): Promise<void> {}
