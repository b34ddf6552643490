import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { CallerScope } from '../scope.ts';
import type { Services } from '../services.ts';

/** Who may call a route. Each role includes those above it. `wall` is a wall link of the team `:id`. */
export type Access =
  'public' | 'member' | 'manager' | 'admin' | 'operator' | 'wall';

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without it: `operator` under /operator, `admin` under /admin, otherwise `member`. */
    access?: Access;
    /** A wall link of the team `:id` may call it too. Only for what the team's board shows. */
    openToWall?: true;
  }
  interface FastifyInstance {
    services: Services;
    /** Every route, with the access that it ended up with. */
    routeTable: RouteEntry[];
  }
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    scope: CallerScope;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const OK = { ok: true } as const;
