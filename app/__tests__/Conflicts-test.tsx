import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { EDIT_FORMS, type EditForm } from './support/editForms';
import { press } from './support/forms';
import { network } from './support/network';
import { newOrganization } from './support/server';

async function choose(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await press('Save choice');
}

/** Writes in the form, and saves it a moment after a colleague has changed the same field. */
async function saveSecond(form: EditForm) {
  const thing = await form.prepare((await newOrganization()).admin);
  await thing.open();
  await form.write(form.values.mine);
  network.intercept(async (request, send) => {
    if (request.method !== 'GET' && form.address.test(request.url)) {
      network.intercept(undefined);
      await thing.change({ [form.field]: form.values.theirs, ...form.besides });
    }
    return send();
  });
  await press(form.submit ?? 'Save');
  await screen.findByText('Two versions');
  return thing;
}

const named = (name: string) => EDIT_FORMS.find((form) => form.name === name)!;

test.each(EDIT_FORMS)(
  '$name: the later writer sees both values and chooses, and undoes nothing else',
  async (form) => {
    const { mine, theirs } = form.values;
    const { read } = await saveSecond(form);
    for (const [label, value] of [
      ['Their version', theirs],
      ['Your version', mine],
    ]) {
      expect(screen.getByText(String(label)).parent).toHaveTextContent(
        new RegExp(String(value), 'i'),
      );
    }
    expect(screen.getByRole('button', { name: 'Save choice' })).toBeDisabled();
    expect(await read()).toMatchObject({ [form.field]: theirs });

    await choose('Keep mine');
    await waitFor(async () =>
      expect(await read()).toMatchObject({
        [form.field]: mine,
        ...form.besides,
      }),
    );
  },
);

test('Keep theirs puts their values into a form that stays open', async () => {
  const { read } = await saveSecond(named('Organization'));
  await choose('Keep theirs');
  await screen.findByDisplayValue('13');
  await screen.findByDisplayValue('50');
  expect(await read()).toMatchObject({ stallDays: 13, hourlyCost: 50 });
});

test('closing Two versions stores nothing and keeps the text, and the next Save asks again', async () => {
  const { read } = await saveSecond(named('Edit task'));
  await press('Cancel');
  await screen.findByDisplayValue('Mine');
  await press('Save');
  await choose('Keep both');
  await waitFor(async () => expect((await read()).text).toBe('Theirs / Mine'));
});
