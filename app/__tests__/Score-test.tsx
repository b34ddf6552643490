import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addReward, earnPoints } from '../../e2e/support/rewards.ts';
import { ScoreScreen } from '../src/screens/ScoreScreen/ScoreScreen';
import { lostConnection, network } from './support/network';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const button = (name: string | RegExp) => screen.findByRole('button', { name });

async function shop(rewardFields?: object) {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  const idea = await earnPoints(org.admin, ana, 100);
  const reward = await addReward(org.admin, rewardFields);
  return {
    org,
    ana,
    idea,
    reward,
    ...(await renderScreen(ScoreScreen, { as: ana })),
  };
}

test('a retry after a lost reply orders once, even when the sheet was closed between', async () => {
  const { ana } = await shop();
  network.intercept(async (request, send) => {
    const reply = await send();
    if (request.method === 'POST') throw lostConnection();
    return reply;
  });
  await userEvent.press(await button('Redeem Canteen voucher'));
  await userEvent.press(await button('Redeem'));
  await screen.findByText(/out of reach/);

  network.intercept(undefined);
  await userEvent.press(await button('Cancel'));
  await userEvent.press(await button('Redeem Canteen voucher'));
  await userEvent.press(await button('Redeem'));
  await screen.findByText('Pending');
  expect(screen.getByTestId('balance')).toHaveTextContent('50 points');
  expect((await ana.api.get('/redemptions')).items).toHaveLength(1);
});

test('a cost that changed behind the question is not charged', async () => {
  const { org, ana, reward } = await shop();
  await userEvent.press(await button('Redeem Canteen voucher'));
  await org.admin.api.patch(`/admin/rewards/${reward.id}`, { cost: 80 });
  await userEvent.press(await button('Redeem'));
  await screen.findByText('This reward now costs 80 points');
  expect((await ana.api.get('/points')).balance).toBe(100);
});

test('Redeem says why it is disabled', async () => {
  const { org, reward } = await shop({ stock: 0 });
  await screen.findByText('Out of stock');
  await org.admin.api.patch(`/admin/rewards/${reward.id}`, { stock: null });
  await waitFor(async () => expect(await button(/Redeem/)).toBeEnabled());

  network.goOffline();
  await screen.findByText('This needs a connection.');
  expect(await button(/Redeem/)).toBeDisabled();
});

test('a history line names its idea and step, and opens it', async () => {
  const { idea, navigations } = await shop();
  await userEvent.press(screen.getByRole('tab', { name: 'History' }));
  const line = await button(new RegExp(idea.title));
  expect(line).toHaveTextContent(/Finished Relate.*\+100/);
  await userEvent.press(line);
  expect(navigations).toMatchObject([
    { name: 'IdeaDetail', params: { id: idea.id } },
  ]);
});
