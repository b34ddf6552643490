import { fireEvent, screen } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { fill, press } from './support/forms';
import { network } from './support/network';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const show = (as: Account, { id }: { id: string }) =>
  renderScreen(IdeaDetailScreen, { as, params: { id } });
const read = ({ api }: Account, { id }: { id: string }) =>
  api.get(`/ideas/${id}`);

async function change(
  as: Account,
  idea: { id: string },
  fields: object,
  how: 'edit' | 'advance' = 'edit',
) {
  const path = `/ideas/${idea.id}`;
  const body = {
    ...fields,
    expectedUpdatedAt: (await read(as, idea)).updatedAt,
  };
  return how === 'edit'
    ? as.api.patch(path, body)
    : as.api.post(`${path}/advance`, body);
}

async function team() {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  return { admin: org.admin, ana, ben, caro: await org.add('Caro Lind') };
}

test('after a reject, peers are asked only by Send, also when its reply is lost', async () => {
  const { ana, ben } = await team();
  const idea = await ideaAt('verify', { author: ana });
  await ben.api.post(`/ideas/${idea.id}/votes`, { vote: 'reject' });
  await show(ana, idea);
  await press('Advance to Verify');
  await screen.findByText(/still the result of the attempt that was sent back/);
  expect((await read(ben, idea)).needsMyVote).toBe(false);

  void network.loseReply(/ideas\/[^/]+$/);
  await press('Send to peers');
  await screen.findByText(/Your peers are asked/);
  expect((await read(ben, idea)).needsMyVote).toBe(true);
});

test('removing a result claims nothing, and an empty one is not sent', async () => {
  const { ana } = await team();
  await show(ana, await ideaAt('verify', { author: ana }));
  await press('Edit Verify');
  await fill('Result', '');
  await press('Save');
  await screen.findByText(/^The result is removed/);

  await press('Send to peers');
  expect(await screen.findByRole('alert')).toHaveTextContent(/result/);
  expect(screen.queryByText(/Your peers are asked/)).toBeNull();
});

test('the means of the readings become a result that says which way is better', async () => {
  const { ana } = await team();
  const idea = await ideaAt('verify', {
    author: ana,
    fields: { verifyResult: null },
  });
  const readings = { before: [40, 41], after: [50, 53] };
  for (const [phase, values] of Object.entries(readings))
    for (const value of values)
      await ana.api.post(`/ideas/${idea.id}/readings`, { phase, value });
  await show(ana, idea);
  await press('Use these numbers');
  await fill('What you measured', 'Boxes an hour');
  await screen.findByText(/^Worse than before/);
  await fireEvent.press(screen.getByRole('radio', { name: /^Higher/ }));
  await press('Send to peers');

  await screen.findByText(/Your peers are asked/);
  expect(screen.queryByText(/^Worse than before/)).toBeNull();
  expect((await read(ana, idea)).measurement).toMatchObject({
    before: 40.5,
    after: 51.5,
    better: 'higher',
  });
});

test('a worse result suggests no savings and queries any', async () => {
  const { ana, ben, caro } = await team();
  const idea = await ideaAt('verify', { author: ana });
  const frequency = { times: 1, per: 'day' };
  await change(ana, idea, {
    measurement: {
      what: 'Scrap',
      before: 2,
      after: 5,
      unit: 'kg',
      better: 'lower',
      unitCost: 10,
      frequency,
    },
  });
  for (const { api } of [ben, caro])
    await api.post(`/ideas/${idea.id}/votes`, { vote: 'confirm' });
  await change(ana, idea, {}, 'advance');
  await change(ana, idea, {}, 'advance');
  await show(ana, idea);
  await screen.findByLabelText('Savings a year');
  expect(screen.queryByText(/suggests/)).toBeNull();
  await fill('Savings a year', '7500');
  await screen.findByText(/worse/);
  await press('Save');
  await screen.findByText(/^Saved/);
  expect(screen.queryByText('Correct the savings')).toBeNull();
});

test('an admin corrects savings, with a reason that the idea shows', async () => {
  const { admin, ana, ben, caro } = await team();
  const idea = await ideaAt('done', { author: ana, verifiers: [ben, caro] });
  await show(admin, idea);
  await press('Correct the savings');
  await fill('The right savings a year', '0');
  await fill('Reason', 'Scrap rose.');
  await press('Save');
  await screen.findByText(/^Corrected by Olga Admin: Scrap rose/);
  expect((await read(ana, idea)).savingsEstimate).toBe(0);
});

test('a far date is queried, and a step that pays 0 was not "paid before"', async () => {
  const { admin, ana } = await team();
  await admin.api.patch('/admin/point-rules', { step_advanced: 0 });
  const idea = await ideaAt('experiment', { author: ana });
  const trial = { experimentText: 'A week.', experimentDate: '2099-03-01' };
  await change(ana, idea, trial);
  await show(ana, idea);
  await screen.findByText(/days (ahead|from now|away)/);
  await press('Advance to Verify');
  await screen.findByText('On to Verify');
  expect(screen.queryByText(/paid before/)).toBeNull();
});

test('the daily limit is said before the advance that it leaves unpaid', async () => {
  const { admin, ana } = await team();
  await admin.api.patch('/admin/organization', { paidIdeasPerDay: 1 });
  await ideaAt('experiment', { author: ana });
  await show(ana, await ideaAt('relate', { author: ana }));
  await screen.findByText(/You can go on, without points/);
  await press('Advance to Experiment');
  await screen.findByText(/paid you nothing/);
  expect(screen.queryByText(/paid before/)).toBeNull();
});

async function scrapOnceADay() {
  const { ana, ben } = await team();
  const idea = await ideaAt('verify', { author: ana });
  await change(ana, idea, {
    measurement: {
      ...{ what: 'Scrap', before: 10, after: 4, unit: 'kg' },
      frequency: { times: 1, per: 'day' },
    },
  });
  return { ana, ben, idea };
}

test('a verifier hears which figure no reading backs', async () => {
  const { ana, ben, idea } = await scrapOnceADay();
  const reading = { phase: 'before', value: 10, unit: 'kg' };
  await ana.api.post(`/ideas/${idea.id}/readings`, reading);
  await show(ben, idea);
  await screen.findByText('No reading backs the figure for After.');
  expect(screen.getByText(/Once a day/)).toBeOnTheScreen();
});

test('a stored frequency shows its fields only on request', async () => {
  const { ana, idea } = await scrapOnceADay();
  await show(ana, idea);
  await press('Edit Verify');
  expect(screen.queryByLabelText(/^How often it happens/)).toBeNull();
  await press('Change how often it happens');
  expect(screen.getByLabelText(/^How often it happens/)).toHaveDisplayValue(
    '1',
  );
  expect(screen.queryByText(/\btimes\b|^Read as/)).toBeNull();
});
