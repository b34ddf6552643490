import type { Api } from '../../platform/http/api.ts';

export function peerReviewRoutes(_app: Api): void {}
