import type { Api } from '../../platform/http/api.ts';

export function supportRoutes(_app: Api): void {}
