import type { Account } from './organization.ts';

/** What each step needs before the idea can leave it. */
export const STEP_FIELDS = {
  relate: {},
  experiment: {
    experimentText: 'Hung a shadow board at station 4 for one week.',
    experimentDate: '2026-03-01',
  },
  verify: { verifyResult: 'Changeover fell from 18 to 11 minutes.' },
  expand: { expandText: 'Stations 5 to 8.' },
  review: {
    reviewText: 'Label the outlines before hanging the board.',
    moraleImpact: 4,
    customerImpact: 3,
    savingsEstimate: 1000,
    hoursInvested: 10,
  },
};

export interface IdeaPlan {
  author: Account;
  collaborators?: Account[];
  /** Each confirms at Verify. Passing Verify takes two. */
  verifiers?: Account[];
  /** Replaces any of the sample fields, such as `title`, `teamId` or `savingsEstimate`. */
  fields?: Record<string, unknown>;
}

/**
 * Takes a new idea to a step through the API. That step's own fields are left
 * empty, except at Verify, which has its result so that peers can vote.
 */
export async function ideaAt(
  step: 'draft' | keyof typeof STEP_FIELDS | 'done',
  { author, collaborators = [], verifiers = [], fields = {} }: IdeaPlan,
) {
  const { api } = author;
  const filled = (sample: object) =>
    Object.fromEntries(
      Object.entries(sample).map(([name, value]) => [
        name,
        name in fields ? fields[name] : value,
      ]),
    );

  const draft = await api.post(
    '/ideas',
    filled({
      title: 'Shadow board for changeover tools',
      relateText:
        'We lose minutes at every changeover looking for the right wrench.',
      proposal: undefined,
      teamId: undefined,
    }),
  );
  if (step === 'draft') return draft;

  const path = `/ideas/${draft.id}`;
  await api.post(`${path}/submit`);
  for (const { id } of collaborators) {
    await api.post(`${path}/collaborators`, { userId: id });
  }

  let idea = await api.get(path);
  while (idea.step !== step) {
    idea = await api.post(`${path}/advance`, {
      expectedUpdatedAt: idea.updatedAt,
      ...filled(STEP_FIELDS[idea.step as keyof typeof STEP_FIELDS]),
    });
    if (idea.step !== 'verify') continue;
    await api.patch(path, {
      expectedUpdatedAt: idea.updatedAt,
      ...filled(STEP_FIELDS.verify),
    });
    for (const verifier of verifiers) {
      await verifier.api.post(`${path}/votes`, { vote: 'confirm' });
    }
    idea = await api.get(path);
  }
  return idea;
}
