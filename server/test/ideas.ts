import { CYCLE_STEPS, STEPS, type Step } from '@frontline/core';
import type { Client } from './client.ts';
import type { TestOrganization, TestPerson } from './organization.ts';

/** What each step needs before it can be left. */
export const FIELDS_FOR = {
  relate: {},
  experiment: {
    experimentText: 'Moved the labels for a week',
    experimentDate: '2026-03-01',
  },
  verify: { verifyResult: 'Half the walking' },
  expand: {},
  review: {
    reviewText: 'Ask the night shift first',
    moraleImpact: 4,
    customerImpact: 3,
  },
};

/** Sends fields with the idea's current version. Gives the whole reply, refusal or not. */
async function change(
  person: Client,
  method: string,
  id: string,
  path: string,
  fields: object,
) {
  const { updatedAt } = await person.get(`/ideas/${id}`);
  return person.request(method, `/ideas/${id}${path}`, {
    expectedUpdatedAt: updatedAt,
    ...fields,
  });
}

export const advance = (person: Client, id: string, fields = {}) =>
  change(person, 'POST', id, '/advance', fields);
export const edit = (person: Client, id: string, fields: object) =>
  change(person, 'PATCH', id, '', fields);
export const vote = (
  person: Client,
  id: string,
  choice = 'confirm',
  more = {},
) => person.request('POST', `/ideas/${id}/votes`, { vote: choice, ...more });
export const balanceOf = async (person: Client): Promise<number> =>
  (await person.get('/points')).balance;
export const idsIn = async (person: Client, url: string): Promise<string[]> =>
  (await person.get(url)).items.map(({ id }) => id);

interface Options {
  collaborators?: TestPerson[];
  /** Two are needed to get past Verify. */
  verifiers?: TestPerson[];
  /** For the draft. */
  fields?: object;
  /** For the last advance. */
  review?: object;
}

/** Takes a new idea to `step` through the API. At Verify it has a result and no votes. */
export async function ideaAt(
  step: Exclude<Step, 'archived'>,
  author: Client,
  { collaborators = [], verifiers = [], fields, review }: Options = {},
) {
  const { id } = await author.post('/ideas', {
    title: 'Labels within reach',
    relateText: 'We walk too far for labels',
    ...fields,
  });
  if (step !== 'draft') await author.post(`/ideas/${id}/submit`);
  for (const { id: userId } of collaborators)
    await author.post(`/ideas/${id}/collaborators`, { userId });
  const carried = {
    ...FIELDS_FOR,
    experiment: { ...FIELDS_FOR.experiment, ...FIELDS_FOR.verify },
    verify: {},
    review: { ...FIELDS_FOR.review, ...review },
  };
  for (const leaving of CYCLE_STEPS.filter(
    (earlier) => STEPS.indexOf(earlier) < STEPS.indexOf(step),
  )) {
    if (leaving === 'verify')
      for (const verifier of verifiers)
        await verifier.post(`/ideas/${id}/votes`, { vote: 'confirm' });
    const { status, body } = await advance(author, id, carried[leaving]);
    if (status !== 200)
      throw new Error(`Could not leave ${leaving}: ${body.message}`);
  }
  return author.get(`/ideas/${id}`);
}

/** Four members of the General team. */
export async function addCrew(org: TestOrganization) {
  const [ana, bo, cy, di] = [
    await org.addPerson('Ana'),
    await org.addPerson('Bo'),
    await org.addPerson('Cy'),
    await org.addPerson('Di'),
  ];
  return { ana, bo, cy, di };
}
