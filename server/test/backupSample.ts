import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { expect } from 'vitest';
import { apiClient, mediaForm } from '../../e2e/support/api.ts';
import { ideaAt } from '../../e2e/support/ideas.ts';
import {
  createOrganization,
  type Site,
} from '../../e2e/support/organization.ts';
import { samplePhoto } from '../../e2e/support/samplePhoto.ts';

/** A backup that every later release must restore, and what its server answered. */
export const FIXTURE = join(
  import.meta.dirname,
  'fixtures',
  'backup-format-1.tar',
);
export const RECORDING = join(
  import.meta.dirname,
  'fixtures',
  'backup-format-1.json',
);

/** Puts something of every kind into a server. Gives the addresses at which the admin can read it back. */
export async function useEveryFeature(site: Site) {
  const org = await createOrganization(site);
  const { admin } = org;
  const [ben, caro, dev] = [
    await org.add('Ben'),
    await org.add('Caro'),
    await org.add('Dev'),
  ];
  const title = 'Schattenbrett für "Rüsten" \\ 工具 👍';
  const done = await ideaAt('done', {
    author: admin,
    collaborators: [ben],
    verifiers: [caro, dev],
    fields: { title, savingsEstimate: 1234.5 },
  });
  const open = await ideaAt('verify', {
    author: ben,
    collaborators: [admin],
    verifiers: [caro],
  });
  await ben.api.post(
    `/ideas/${open.id}/media`,
    mediaForm(await samplePhoto(64), { step: 'relate' }),
  );
  await caro.api.post(`/ideas/${open.id}/comments`, {
    text: 'Line one\nline two',
    mentionIds: [admin.id],
  });
  await ben.api.post(`/ideas/${open.id}/tasks`, { text: 'Order the board' });
  const reward = await admin.api.post('/admin/rewards', {
    name: 'Coffee',
    description: 'One cup',
    cost: 10,
    kind: 'benefit',
    stock: 5,
  });
  await admin.api.post('/redemptions', { rewardId: reward.id });

  const paths = [
    ...[
      '/me',
      '/teams',
      '/admin/people',
      '/points',
      '/rewards',
      '/redemptions',
      '/inbox',
    ],
    ...[done, open].flatMap(({ id }) =>
      ['', '/timeline', '/comments', '/tasks'].map(
        (part) => `/ideas/${id}${part}`,
      ),
    ),
  ];
  return { admin, paths };
}

/** The reply at each path. A signed address, which expires, is replaced by a hash of its file. */
export async function recordAnswers(
  url: string,
  token: string,
  paths: string[],
) {
  const answers: Record<string, unknown> = {};
  for (const path of paths)
    answers[path] = await apiClient(url, token).get(path);
  // Whether an idea has stalled depends on today's date, not on what is stored.
  let json = JSON.stringify(answers, (key, value) =>
    key === 'stalled' ? undefined : value,
  );
  for (const link of new Set(json.match(/\/files\/[^"]+/g))) {
    const file = await fetch(url + link);
    expect(file.status).toBe(200);
    json = json.replaceAll(
      link,
      createHash('sha256')
        .update(await file.bytes())
        .digest('hex'),
    );
  }
  return JSON.parse(json);
}

/** A later release may add fields, but must give all that was recorded. */
export async function expectSameAnswers(
  url: string,
  token: string,
  answers: object,
) {
  expect(await recordAnswers(url, token, Object.keys(answers))).toMatchObject(
    answers,
  );
}
