import { DAY_MS } from '@frontline/core';
import {
  ADDRESS_NOTICE_JOB,
  sendAddressNotice,
} from './features/accounts/people/addressNotice.ts';
import {
  INVITATION_JOB,
  sendInvitation,
} from './features/accounts/people/invitationMail.ts';
import { removeExpiredCredentials } from './features/auth/cleanUp.ts';
import { remindOfStalledIdeas } from './features/cycle/reminders.ts';
import { forgetOldRemovals } from './features/idea/removals.ts';
import { MAIL_JOB, sendNoticeMail } from './features/inbox/mailNotice.ts';
import { clearScratch } from './features/media/scratch.ts';
import { sweepOrphans } from './features/media/sweep.ts';
import { findFfmpeg } from './features/media/video/ffmpeg.ts';
import {
  makeVideoProduct,
  queueEarlierVideos,
  VIDEO_PRODUCTS,
} from './features/media/video/jobs.ts';
import { callForChecks } from './features/peerReview/callForChecks.ts';
import { rebuildIfOutdated } from './features/rebuild/rebuildDerivedData.ts';
import { analyseGrownTables, vacuum } from './platform/database/upkeep.ts';
import type { Services } from './platform/services.ts';

async function startMailWorkers(services: Services): Promise<void> {
  const { jobs } = services;
  await jobs.work(MAIL_JOB, (order) => sendNoticeMail(services, order));
  await jobs.work(INVITATION_JOB, (order) => sendInvitation(services, order));
  await jobs.work(ADDRESS_NOTICE_JOB, (notice) =>
    sendAddressNotice(services, notice),
  );
}

async function startVideoWorkers(
  services: Services,
  signal: AbortSignal,
): Promise<void> {
  const { config, jobs, log } = services;
  const ffmpeg = await findFfmpeg(config.ffmpeg);
  if (!ffmpeg) {
    log.warn(
      `No ffmpeg with libx264 was found as "${config.ffmpeg}". Uploads work, but videos get no poster, and some will not play on every device. Install ffmpeg or set FFMPEG_PATH, then restart: earlier videos are caught up.`,
    );
    return;
  }
  for (const product of VIDEO_PRODUCTS) {
    await jobs.work(
      product.job,
      (video) => makeVideoProduct(services, video, product, ffmpeg, signal),
      10,
    );
  }
  await queueEarlierVideos(services);
}

async function startSchedules(services: Services): Promise<void> {
  const { jobs, database } = services;
  await jobs.every('waiting-ideas', '5 * * * *', () =>
    remindOfStalledIdeas(services),
  );
  await jobs.every('checks-due', '15 * * * *', () => callForChecks(services));
  await jobs.every('old-removals', '25 3 * * *', () =>
    forgetOldRemovals(services),
  );
  await jobs.every('expired-credentials', '41 * * * *', () =>
    removeExpiredCredentials(services),
  );
  await jobs.every('orphaned-files', '40 3 * * *', () =>
    sweepOrphans(services),
  );
  if (!database.isEmbedded) return;
  await jobs.every('vacuum', '17 * * * *', () => vacuum(database.system));
  await jobs.every('analyse', '* * * * *', async () => {
    await analyseGrownTables(database.system);
  });
}

/** A timer, where the rest are jobs, since each instance has a disk of its own. */
async function startClearingScratch(
  { config, database, log }: Services,
  signal: AbortSignal,
): Promise<void> {
  // The embedded database locks the data folder. Otherwise another instance may be using it.
  await clearScratch(config, database.isEmbedded ? -Infinity : DAY_MS);
  const timer = setInterval(() => {
    clearScratch(config, DAY_MS).catch((error: unknown) =>
      log.warn({ err: error }, 'Old uploads could not be cleared'),
    );
  }, DAY_MS).unref();
  signal.addEventListener('abort', () => clearInterval(timer));
}

/** Starts all the work that no request asks for. `signal` ends what closing the job queue does not. */
export async function startJobs(
  services: Services,
  signal: AbortSignal,
): Promise<void> {
  await rebuildIfOutdated(services);
  await startClearingScratch(services, signal);
  await startMailWorkers(services);
  await startVideoWorkers(services, signal);
  await startSchedules(services);
}
