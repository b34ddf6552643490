import type { Api } from '../../platform/http/api.ts';

export function reportsRoutes(_app: Api): void {}
