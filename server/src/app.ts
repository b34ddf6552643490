import { okSchema } from '@frontline/core';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { organizationsRoutes } from './features/accounts/organizations/routes.ts';
import { avatarRoutes } from './features/accounts/people/avatarRoutes.ts';
import { peopleRoutes } from './features/accounts/people/routes.ts';
import { teamsRoutes } from './features/accounts/teams/routes.ts';
import { auditRoutes } from './features/audit/routes.ts';
import { guardRoutes } from './features/auth/guard.ts';
import { authRoutes } from './features/auth/routes.ts';
import { commentsRoutes } from './features/comments/routes.ts';
import { cycleRoutes } from './features/cycle/routes.ts';
import { dashboardRoutes } from './features/dashboard/routes.ts';
import { demoRoutes } from './features/demo/routes.ts';
import { exportsRoutes } from './features/exports/routes.ts';
import { inboxRoutes } from './features/inbox/routes.ts';
import { liveRoutes } from './features/live/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { pointsRoutes } from './features/points/routes.ts';
import { rewardsRoutes } from './features/rewards/routes.ts';
import { tasksRoutes } from './features/tasks/routes.ts';
import { peerReviewRoutes } from './features/peerReview/routes.ts';
import { readingsRoutes } from './features/readings/routes.ts';
import { supportRoutes } from './features/support/routes.ts';
import { reportsRoutes } from './features/reports/routes.ts';
import { boardsRoutes } from './features/boards/routes.ts';
import { getIdea } from './features/views/detail.ts';
import { openIdeasRoutes } from './features/views/openIdeas.ts';
import { setupRoutes } from './features/views/setup.ts';
import { teamFiguresRoutes } from './features/views/teamFigures.ts';
import { viewsRoutes } from './features/views/routes.ts';
import { startJobs } from './jobs.ts';
import { type Api, OK } from './platform/http/api.ts';
import { applyContract } from './platform/http/contract.ts';
import { replyWithError } from './platform/http/errorReplies.ts';
import { unavailable } from './platform/http/errors.ts';
import type { Services } from './platform/services.ts';
import { serveWeb } from './web/index.ts';

const FEATURES: ((app: Api) => void | Promise<void>)[] = [
  authRoutes,
  organizationsRoutes,
  peopleRoutes,
  avatarRoutes,
  teamsRoutes,
  auditRoutes,
  viewsRoutes,
  openIdeasRoutes,
  setupRoutes,
  teamFiguresRoutes,
  exportsRoutes,
  (app) => cycleRoutes(app, getIdea),
  pointsRoutes,
  rewardsRoutes,
  dashboardRoutes,
  commentsRoutes,
  tasksRoutes,
  mediaRoutes,
  peerReviewRoutes,
  readingsRoutes,
  supportRoutes,
  reportsRoutes,
  boardsRoutes,
  inboxRoutes,
  liveRoutes,
  demoRoutes,
];

export async function buildApp(services: Services): Promise<Api> {
  const { config, log } = services;
  const app = Fastify({
    loggerInstance: log,
    // An address may be a signed link, which no log should hold.
    logController: new LogController({ disableRequestLogging: true }),
    // Only failures are logged, so a logger for each request would be made for nothing.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: replyWithError,
    // Setting up queues, or the demo's sample plant, takes what it takes.
    pluginTimeout: 0,
  }).withTypeProvider<ZodTypeProvider>();
  app.decorate('services', services);

  guardRoutes(app);
  await applyContract(app);
  await serveWeb(app, config);

  const open = { access: 'public' } as const;
  app.get(
    '/health',
    {
      config: open,
      schema: {
        summary: 'Whether the server has its database',
        response: { 200: okSchema },
      },
    },
    () => {
      // The listener for live events notices a lost database, so this needs no query of its own.
      if (!services.events.isConnected || services.database.isStopped())
        throw unavailable();
      return OK;
    },
  );
  app.get('/openapi.json', { config: open, schema: { hide: true } }, () =>
    app.swagger(),
  );
  // Each in a context of its own, so that one feature's parsers and hooks stay with it.
  for (const routes of FEATURES)
    await app.register(async (context: Api) => routes(context));

  const closing = new AbortController();
  app.addHook('onClose', () => closing.abort());
  await startJobs(services, closing.signal);
  services.database.startDeadlines();
  return app;
}
