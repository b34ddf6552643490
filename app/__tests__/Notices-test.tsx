import type { InboxEntry } from '@frontline/core';
import { screen } from '@testing-library/react-native';
import { addReward, earnPoints } from '../../e2e/support/rewards.ts';
import { OrderToSettleScreen } from '../src/screens/AdminScreen/rewards/OrderToSettleScreen';
import { EntryCard } from '../src/screens/InboxScreen/EntryCard';
import { OrderScreen } from '../src/screens/ScoreScreen/OrderScreen';
import { untilLive } from './support/app';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const UNAVAILABLE = 'You cannot open this order';

async function placeOrder() {
  const org = await newOrganization();
  const ana = await org.add('Ana Lima');
  await earnPoints(org.admin, ana, 60);
  const reward = await addReward(org.admin);
  const { id } = await ana.api.post('/redemptions', { rewardId: reward.id });
  return { org, params: { id } };
}

test("the link to a colleague's order says what to do, and offers no Retry", async () => {
  const { org, params } = await placeOrder();
  await renderScreen(OrderScreen, { as: await org.add('Ben Okoro'), params });
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an open order closes for an admin who is demoted', async () => {
  const { org, params } = await placeOrder();
  const eve = await org.add('Eve Admin', { role: 'admin' });
  const { store } = await renderScreen(OrderToSettleScreen, {
    as: eve,
    params,
  });
  await screen.findByText('Ana Lima');
  await untilLive(store);
  await org.admin.api.patch(`/admin/people/${eve.id}`, { role: 'member' });
  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(screen.queryByText('Ana Lima')).toBeNull();
});

test('an entry of a kind that only a newer server knows still shows', async () => {
  const entry = {
    kind: 'invented',
    otherKinds: ['also_invented'],
    title: 'Label the valves',
    updatedAt: new Date().toISOString(),
  } as unknown as InboxEntry;
  await renderScreen(() => <EntryCard entry={entry} onPress={() => {}} />);
  expect(screen.getByText('There is news')).toBeOnTheScreen();
});
