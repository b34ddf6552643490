import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { addReward, earnPoints } from '../../e2e/support/rewards.ts';
import { SettleSheet } from '../src/screens/AdminScreen/rewards/SettleSheet';
import { TeamScreen } from '../src/screens/AdminScreen/teams/TeamScreen';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { NotSetUpScreen } from '../src/screens/NotSetUpScreen/NotSetUpScreen';
import { until } from './support/app';
import { CREATE_FORMS, type CreateForm } from './support/createForms';
import { EDIT_FORMS } from './support/editForms';
import { fill, press, type Form } from './support/forms';
import { network } from './support/network';
import { renderScreen } from './support/render';
import { newOrganization, site } from './support/server';

const OUT_OF_REACH = /out of reach/;

async function submitUnanswered({
  address,
  submit = 'Save',
}: Pick<Form, 'address' | 'submit'>) {
  const lost = network.loseReply(address);
  await press(submit);
  await lost;
}

/** Creates "First" without a reply, and opens the form again after a restart. */
async function reopenAfterLostReply(form: CreateForm) {
  const { open, list } = await form.prepare((await newOrganization()).admin);
  await open();
  await form.write('First');
  await form.fillRest?.();
  await submitUnanswered(form);
  await screen.findByText(OUT_OF_REACH);
  await until(async () =>
    (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
      .join()
      .includes('tries'),
  );
  await screen.unmount();
  await open();
  await screen.findByDisplayValue(/First/);
  return list;
}

test.each(CREATE_FORMS)(
  '$name: a correction is stored once, also after a restart',
  async (form) => {
    const list = await reopenAfterLostReply(form);
    await form.write('Corrected');
    await press(form.submit ?? 'Save');
    await waitFor(() =>
      expect(screen.queryByDisplayValue(/Corrected/)).toBeNull(),
    );
    expect(await list()).toEqual(['Corrected']);
  },
);

test.each(CREATE_FORMS.filter(({ another }) => another))(
  '$name: a deliberate second one is a second one',
  async (form) => {
    const list = await reopenAfterLostReply(form);
    await press(form.another!);
    await form.write('Second');
    await press(form.submit ?? 'Save');
    await waitFor(async () =>
      expect((await list()).sort()).toEqual(['First', 'Second']),
    );
  },
);

test.each(EDIT_FORMS)(
  '$name: a correction is stored, and is no conflict with the first try',
  async (form) => {
    const { open, read } = await form.prepare((await newOrganization()).admin);
    await open();
    await form.write(form.values.mine);
    await submitUnanswered(form);
    await screen.findByText(/out of reach|^Saved/);
    await form.write(form.values.corrected);
    await press(form.submit ?? 'Save');
    await waitFor(async () =>
      expect((await read())[form.field]).toEqual(form.values.corrected),
    );
  },
);

test('an edit that is typed back after a lost reply is taken back', async () => {
  const form = EDIT_FORMS.find(({ name }) => name === 'Edit reward')!;
  const { open, read } = await form.prepare((await newOrganization()).admin);
  await open();
  await form.write(5);
  await submitUnanswered(form);
  await form.write(50);
  await press('Save');
  await waitFor(async () => expect((await read()).cost).toBe(50));
});

test('a deleted task closes its sheet, though the first reply was lost', async () => {
  const form = EDIT_FORMS.find(({ name }) => name === 'Edit task')!;
  const { open, read } = await form.prepare((await newOrganization()).admin);
  await open();
  await press('Delete task');
  await screen.findByText('Delete this task?');
  await submitUnanswered({ ...form, submit: 'Delete' });
  await press('Delete');
  await waitFor(() => expect(screen.queryByTestId('overlay')).toBeNull());
  expect(await read()).toBeUndefined();
});

test('archiving and restoring show no failure', async () => {
  const { admin } = await newOrganization();
  const { id } = await ideaAt('relate', { author: admin });
  await renderScreen(IdeaDetailScreen, { as: admin, params: { id } });
  await press('Archive this idea');
  await fill('Reason', 'The line has moved.');
  await submitUnanswered({ address: /archive$/, submit: 'Archive' });
  await submitUnanswered({ address: /restore$/, submit: 'Restore' });
  await press('Archive this idea');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
  expect(screen.queryByText(OUT_OF_REACH)).toBeNull();
});

test('settling an order succeeds without its reply, and a later note is said not to have been sent', async () => {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  await earnPoints(org.admin, ana, 100);
  await ana.api.post('/redemptions', {
    rewardId: (await addReward(org.admin)).id,
  });
  const [order] = (await org.admin.api.get('/admin/redemptions')).items;
  const onClose = jest.fn();
  await renderScreen(
    () => <SettleSheet order={order} status="fulfilled" onClose={onClose} />,
    { as: org.admin },
  );

  await fill('Note', 'Code 1234');
  await submitUnanswered({
    address: /redemptions\//,
    submit: 'Mark fulfilled',
  });
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));

  await fill('Note', 'Code 1243');
  await press('Mark fulfilled');
  await screen.findByText(/settled already, with the note “Code 1234”/);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a corrected address on “not set up yet” signs in', async () => {
  const { domain } = await newOrganization();
  const { store } = await renderScreen(NotSetUpScreen, {
    params: { email: `ana@x${domain}` },
  });
  await fill('Work e-mail', `ana@${domain}`);
  await press('Continue');
  await fill('Code', await site.mail.nextCode(`ana@${domain}`));
  await until(() => store.getState().session.status === 'signedIn');
  expect(network.requests).not.toContain('POST /access-requests');
});

test('removing a team member still offers Undo', async () => {
  const org = await newOrganization();
  const team = await org.admin.api.post('/admin/teams', { name: 'Packing' });
  const ben = await org.add('Ben Cole', { teamIds: [team.id] });
  await renderScreen(TeamScreen, { as: org.admin, params: { id: team.id } });
  const lost = network.loseReply(/members/);
  await press(/^Remove Ben/);
  await lost;
  await press('Undo');
  await waitFor(async () =>
    expect((await ben.api.get('/me')).teamIds).toEqual([team.id]),
  );
});
