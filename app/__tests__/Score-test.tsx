import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addReward, earnPoints } from '../../e2e/support/rewards.ts';
import { ScoreScreen } from '../src/screens/ScoreScreen/ScoreScreen';
import { network } from './support/network';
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

/** Redeems without a reply, and cancels. */
async function redeemUnanswered() {
  const lost = network.loseReply(/redemptions$/);
  await userEvent.press(await button('Redeem Canteen voucher'));
  await userEvent.press(await button('Redeem'));
  await lost;
  await screen.findByText('Your last try went through.');
  expect(screen.getByText('Balance afterwards').parent).toHaveTextContent(
    /50 points/,
  );
  await userEvent.press(await button('Cancel'));
}

test('after a lost reply, Redeem says that the order went through and makes no second', async () => {
  const { org, ana } = await shop();
  await redeemUnanswered();
  const [{ id }] = (await ana.api.get('/redemptions')).items;
  await org.admin.api.patch(`/admin/redemptions/${id}`, {
    status: 'fulfilled',
  });

  await userEvent.press(await button('Redeem Canteen voucher'));
  await userEvent.press(await button('Show order'));
  await screen.findByText(/earlier order was fulfilled/);
  expect((await ana.api.get('/redemptions')).items).toHaveLength(1);
});

test('after a lost reply, a deliberate second order is one', async () => {
  const { ana } = await shop();
  await redeemUnanswered();
  await userEvent.press(await button('Redeem Canteen voucher'));
  await userEvent.press(await button('Order another'));
  await userEvent.press(await button('Redeem'));
  await screen.findAllByText('Pending');
  expect((await ana.api.get('/redemptions')).items).toHaveLength(2);
});

test('the question follows the balance and the cost, and a higher cost has to be accepted', async () => {
  const { org, ana, reward } = await shop();
  await userEvent.press(await button('Redeem Canteen voucher'));
  await earnPoints(org.admin, ana, 7);
  await screen.findByText('57 points');
  await org.admin.api.patch(`/admin/rewards/${reward.id}`, { cost: 80 });
  await screen.findByText('27 points');
  expect(await button('Redeem')).toBeDisabled();

  await userEvent.press(await button('Accept'));
  await userEvent.press(await button('Redeem'));
  await screen.findByText('Pending');
  expect((await ana.api.get('/points')).balance).toBe(27);
});

test('a cost that changed unseen is not charged', async () => {
  const { org, ana, reward } = await shop();
  await userEvent.press(await button('Redeem Canteen voucher'));
  network.intercept(async (request, send) => {
    if (request.method === 'POST')
      await org.admin.api.patch(`/admin/rewards/${reward.id}`, { cost: 80 });
    return send();
  });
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
