import type { Api } from '../../platform/http/api.ts';

export async function peopleRoutes(_app: Api): Promise<void> {}
