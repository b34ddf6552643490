import type { Api } from '../../platform/http/api.ts';

export function readingsRoutes(_app: Api): void {}
