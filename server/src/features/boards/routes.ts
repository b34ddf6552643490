import type { Api } from '../../platform/http/api.ts';

export function boardsRoutes(_app: Api): void {}
