import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { InviteScreen } from '../src/screens/AdminScreen/people/InviteScreen';
import { RedemptionsScreen } from '../src/screens/AdminScreen/rewards/RedemptionsScreen';
import { RewardsScreen } from '../src/screens/AdminScreen/rewards/RewardsScreen';
import { goOffline } from './support/app';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));
const fill = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);

test('a refused invitation keeps its text, and offline it cannot be sent', async () => {
  const { store } = await renderScreen(InviteScreen, {
    as: (await newOrganization()).admin,
  });
  await fill('E-mail addresses', 'ana@plant');
  await press('Send invitations');
  expect(
    await screen.findByText(/"ana@plant" is not an address/),
  ).toBeVisible();
  expect(screen.getByDisplayValue('ana@plant')).toBeVisible();

  await act(() => goOffline(store));
  expect(
    screen.getByRole('button', { name: 'Send invitations' }),
  ).toBeDisabled();
});

test('a new reward outlives a closed sheet', async () => {
  const { admin } = await newOrganization();
  await renderScreen(RewardsScreen, { as: admin });
  await press('New reward');
  await fill('Name', 'Late start');
  await fill('Cost in points', '1,000');
  await press('Close');
  await press('New reward');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect((await admin.api.get('/admin/rewards')).items).toMatchObject([
    { name: 'Late start', cost: 1000, stock: null },
  ]);
});

test('an edit is not dropped by a stray tap outside its sheet', async () => {
  const { admin } = await newOrganization();
  const reward = { name: 'Coffee', description: '', cost: 5, kind: 'benefit' };
  await admin.api.post('/admin/rewards', reward);
  await renderScreen(RewardsScreen, { as: admin });
  await press('Edit Coffee');
  await fill('Name', 'Espresso');
  await press('Close');
  await screen.findByText('Discard your changes?');
  await press('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect((await admin.api.get('/admin/rewards')).items).toMatchObject([reward]);
});

test('an admin cannot fulfil their own order beside another admin', async () => {
  const org = await newOrganization();
  await org.add('Ben Admin', { role: 'admin' });
  await ideaAt('experiment', { author: org.admin });
  const reward = await org.admin.api.post('/admin/rewards', {
    name: 'Coffee',
    description: '',
    cost: 5,
    kind: 'benefit',
  });
  await org.admin.api.post('/redemptions', { rewardId: reward.id });

  await renderScreen(RedemptionsScreen, { as: org.admin });
  expect(
    await screen.findByText('Another admin has to fulfil your own order.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mark fulfilled' })).toBeDisabled();
});
