import type { Api } from '../../platform/http/api.ts';

export async function auditRoutes(_app: Api): Promise<void> {}
