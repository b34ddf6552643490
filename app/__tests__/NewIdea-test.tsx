import { screen, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import {
  selectHasUnsentWork,
  selectUnsentCount,
} from '../src/reducers/outbox.selectors';
import { AlreadyFixedScreen } from '../src/screens/NewIdeaScreen/AlreadyFixedScreen';
import { NewIdeaScreen } from '../src/screens/NewIdeaScreen/NewIdeaScreen';
import { titleOf } from '../src/screens/NewIdeaScreen/titleOf';
import { fill, listOf, press } from './support/forms';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

async function doneIdea() {
  const org = await newOrganization();
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('done', {
    author: org.admin,
    verifiers: [ben, await org.add('Caro Lind')],
    fields: { proposal: 'Take the guard off.' },
  });
  return { ben, idea };
}

test('a copy shows the confirmed trial and the lessons, and is no draft until it is touched', async () => {
  const { ben, idea } = await doneIdea();
  const { store } = await renderScreen(NewIdeaScreen, {
    as: ben,
    params: { sourceIdeaId: idea.id },
  });
  expect(await screen.findByLabelText('Proposed change')).toHaveDisplayValue(
    idea.experimentText,
  );
  expect(screen.getByText(idea.reviewText)).toBeOnTheScreen();
  expect(store.getState().outbox.drafts).toEqual({});

  await fill('Title', 'A board for us too');
  expect(Object.values(store.getState().outbox.drafts)).toMatchObject([
    { fields: { sourceIdeaId: idea.id, proposal: idea.experimentText } },
  ]);
});

test('a link to a team of another organization starts an idea for my own', async () => {
  const [foreign] = await listOf((await newOrganization()).admin, '/teams');
  const { admin } = await newOrganization();
  await renderScreen(NewIdeaScreen, {
    as: admin,
    params: { teamId: foreign.id },
  });
  await screen.findByText('General');
  await fill('Title', 'Tape holder');
  await fill('Problem', 'We walk for tape.');
  await press('Submit');
  await waitFor(async () =>
    expect(await listOf(admin, '/ideas')).toMatchObject([
      { step: 'relate', teamName: 'General' },
    ]),
  );
});

test('past the day’s limit, Already fixed it says so before Submit', async () => {
  const { admin } = await newOrganization();
  await admin.api.patch('/admin/organization', { paidIdeasPerDay: 1 });
  await ideaAt('experiment', { author: admin });
  await renderScreen(AlreadyFixedScreen, { as: admin });
  expect(
    await screen.findByText(/You can go on, without points/),
  ).toBeOnTheScreen();
});

test('the result of a saved fix counts as unsent work, since only this device has it', async () => {
  const { admin } = await newOrganization();
  const { store } = await renderScreen(AlreadyFixedScreen, { as: admin });
  await fill('What was wrong', 'The tape was far away.');
  await fill('What I did', 'Hung a holder.');
  await fill('What is better now', 'Nobody walks.');
  await press('Save draft');
  const [id] = Object.keys(store.getState().outbox.drafts);
  await waitFor(() =>
    expect(selectHasUnsentWork(store.getState(), id!)).toBe(false),
  );
  expect(selectUnsentCount(store.getState())).toBe(1);
});

test.each([
  ['Hung a holder. It took a minute.', 'Hung a holder'],
  ['Cut it to 2.5 m, approx. half.', 'Cut it to 2.5 m, approx. half'],
  ['Tape holder\nAt bench 2.', 'Tape holder'],
  ['A. Moved the bin', 'A. Moved the bin'],
  ['word '.repeat(40), `${'word '.repeat(16).trim()}…`],
])('what was done gives a title: %j', (text, title) => {
  expect(titleOf(text)).toBe(title);
});
