import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { VerificationQueueScreen } from '../src/screens/VerificationQueueScreen/VerificationQueueScreen';
import { fill, press } from './support/forms';
import { lostConnection, network } from './support/network';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const button = (name: string) => screen.findByRole('button', { name });

async function openQueue() {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('verify', {
    author: ana,
    fields: { title: 'Tape holder' },
  });
  await renderScreen(VerificationQueueScreen, { as: ben });
  await button('Confirm');
  return {
    admin: org.admin,
    ana,
    ben,
    onServer: () => ana.api.get(`/ideas/${idea.id}`),
  };
}

test('a reject carries the chosen reasons and the comment', async () => {
  const { onServer } = await openQueue();
  await userEvent.press(await button('Reject'));
  await fireEvent.changeText(
    screen.getByLabelText('Comment'),
    'Try nights too.',
  );
  for (const name of [
    'It is not safe.',
    'The trial was too short.',
    'It is not safe.',
  ]) {
    await userEvent.press(screen.getByRole('checkbox', { name }));
  }
  await userEvent.press(await button('Yes, reject'));

  await screen.findByText('Nothing to verify');
  expect((await onServer()).attempts[0].votes).toMatchObject([
    { vote: 'reject', comment: 'Try nights too. The trial was too short.' },
  ]);
});

test("a cancelled reject's reason is kept for Reject, and not sent with Confirm", async () => {
  const { onServer } = await openQueue();
  await press('Reject');
  await fireEvent.changeText(screen.getByLabelText('Comment'), 'Unsafe.');
  await press('Cancel');
  await press('Reject');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Unsafe.');
  await press('Cancel');

  await press('Confirm');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  await press('I saw it');
  await screen.findByText('Nothing to verify');
  expect((await onServer()).voting.votes).toMatchObject([{ comment: null }]);
});

describe('after a lost reply', () => {
  async function rejectUnanswered(options?: { thenOffline: boolean }) {
    const queue = await openQueue();
    await press('Reject');
    await fill('Comment', 'Too short.');
    const lost = network.loseReply(/votes$/, options);
    await press('Yes, reject');
    await lost;
    return queue;
  }

  test('a vote that was counted shows its outcome', async () => {
    await rejectUnanswered();
    await screen.findByText(/^Sent back to Experiment/);
    await screen.findByText('Nothing to verify');
  });

  test('a correction typed before the network returns can be added as a comment', async () => {
    const { ana, onServer } = await rejectUnanswered({ thenOffline: true });
    await screen.findByText(/out of reach/);
    await fill('Comment', 'Unsafe.');
    await act(network.goOnline);
    await screen.findByText(/went through, as Reject/);
    await press('Add as comment');

    const { id, attempts } = await onServer();
    expect(attempts[0].votes).toMatchObject([{ comment: 'Too short.' }]);
    await waitFor(async () =>
      expect((await ana.api.get(`/ideas/${id}/comments`)).items).toMatchObject([
        { text: 'Unsafe.' },
      ]),
    );
  });

  test('a changed mind is told which vote was counted', async () => {
    await openQueue();
    await press('Confirm');
    // The first vote arrives, but nothing comes back until the second is sent.
    let votes = 0;
    network.intercept(async (request, send) => {
      const isVote = request.url.endsWith('/votes');
      if (isVote) votes++;
      if (votes > 1 || request.url.endsWith('/health')) return send();
      if (isVote) await send();
      throw lostConnection();
    });
    await press('I saw it');
    await screen.findAllByText(/out of reach/);
    await press('Close');
    await press('Reject');
    await press('Yes, reject');
    await screen.findByText(/went through, as Confirm/);
  });
});

test('an idea that joins the queue waits behind the one being read', async () => {
  const { ana } = await openQueue();
  await ideaAt('verify', { author: ana, fields: { title: 'Floor marks' } });
  await screen.findByText('2 ideas await your vote');
  expect(screen.getByTestId('verifier-card')).toHaveTextContent(/Tape holder/);

  await userEvent.press(await button('Confirm'));
  await userEvent.press(await button('I saw it'));
  await waitFor(() =>
    expect(screen.getByTestId('verifier-card')).toHaveTextContent(
      /Floor marks/,
    ),
  );
});

test('a result that changes behind the open sheet has to be read again', async () => {
  const { ana, onServer } = await openQueue();
  await userEvent.press(await button('Confirm'));
  const { id, updatedAt } = await onServer();
  await ana.api.patch(`/ideas/${id}`, {
    expectedUpdatedAt: updatedAt,
    verifyResult: 'No difference.',
  });

  await screen.findByText(/Read it again/);
  expect(screen.queryByRole('button', { name: 'I saw it' })).toBeNull();
});

test('voting is disabled offline', async () => {
  await openQueue();
  await act(network.goOffline);
  await screen.findByText('This needs a connection.');
  expect(await button('Confirm')).toBeDisabled();
  expect(await button('Reject')).toBeDisabled();
});

test('a reject as unsafe raises a concern, however its sentence is reworded', async () => {
  const { onServer } = await openQueue();
  await press('Reject');
  await userEvent.press(
    screen.getByRole('checkbox', { name: 'It is not safe.' }),
  );
  await fill('Comment', 'The blade is bare.');
  await press('Yes, reject');
  await screen.findByText('Nothing to verify');
  expect((await onServer()).concerns).toMatchObject([
    { text: 'The blade is bare.' },
  ]);
});

test('a reject as unsafe that another vote overtakes still raises its concern', async () => {
  const { admin, onServer } = await openQueue();
  const { id } = await onServer();
  await press('Reject');
  await userEvent.press(
    screen.getByRole('checkbox', { name: 'It is not safe.' }),
  );
  network.intercept(async (request, send) => {
    if (request.url.endsWith('/votes'))
      await admin.api.post(`/ideas/${id}/votes`, { vote: 'reject' });
    return send();
  });
  await press('Yes, reject');
  await screen.findByText(/your safety concern was raised/);
  expect((await onServer()).concerns).toMatchObject([
    { text: 'It is not safe.', author: { displayName: 'Ben Okafor' } },
  ]);
});

test('a question is stored once after a lost reply, and a pass empties the queue', async () => {
  const { onServer } = await openQueue();
  await press('Ask a question');
  await fill('Your question', 'On nights too?');
  const lost = network.loseReply(/questions$/);
  await press('Send');
  await lost;
  await screen.findByText(/out of reach/);
  await press('Send');
  await screen.findByText('Question sent');

  await press('Not my area');
  await screen.findByText('Nothing to verify');
  expect((await onServer()).questions).toMatchObject([
    { text: 'On nights too?' },
  ]);
});

test('a vote past the daily limit says beforehand that it is unpaid', async () => {
  const { admin, ana } = await openQueue();
  await admin.api.patch('/admin/organization', { paidVotesPerDay: 1 });
  await ideaAt('verify', { author: ana, fields: { title: 'Floor marks' } });
  await screen.findByText('2 ideas await your vote');
  await press('Confirm');
  await press('I tried it');
  await screen.findByText(/counts, but earns no points/);
});
