import {
  advanceTo,
  button,
  edit,
  expectStep,
  field,
  ideaPath,
} from './support/cycle.ts';
import { expect, ideaAt, test, type Account } from './support/index.ts';

let ana: Account;
let ben: Account;
test.beforeEach(async ({ org }) => {
  ana = await org.add('Ana Ruiz');
  ben = await org.add('Ben Okafor');
});
const sharedIdea = () =>
  ideaAt('experiment', { author: ana, collaborators: [ben] });
const onServer = ({ id }: { id: string }) => ana.api.get(`/ideas/${id}`);

for (const [choice, kept, live] of [
  ['Keep both', 'Day shift: bench 2.\n\nNight shift: bench 5.', true],
  ['Keep mine', 'Night shift: bench 5.', false],
  ['Keep theirs', 'Day shift: bench 2.', true],
] as const) {
  test(`on the same field the later writer sees both versions: ${choice}${live ? '' : ', with live updates down'}`, async ({
    open,
  }) => {
    const idea = await sharedIdea();
    const anasPage = await open(ana, ideaPath(idea));
    const bensPage = await open(ben, ideaPath(idea));
    if (!live) {
      await bensPage.route('**/events', () => undefined);
      await bensPage.reload();
    }
    await field(anasPage, 'Trial').fill('Day shift: bench 2.');
    await field(bensPage, 'Trial').fill('Night shift: bench 5.');
    await field(bensPage, 'Date of the trial').fill('2026-03-02');

    await button(anasPage, 'Save').click();
    await expect(button(anasPage, 'Save')).toBeHidden();
    await button(bensPage, 'Save').click();

    await expect(bensPage.getByRole('dialog')).toContainText(
      /Their versionDay shift: bench 2.Your versionNight shift: bench 5./,
    );
    await bensPage.getByRole('radio', { name: choice }).click();
    await button(bensPage, 'Save choice').click();
    await expect(field(anasPage, 'Date of the trial')).toHaveValue(
      '2026-03-02',
    );
    await expect(field(anasPage, 'Trial')).toHaveValue(kept);
    await expect(field(bensPage, 'Trial')).toHaveValue(kept);
  });
}

test('edits to different fields both land, and a live update keeps what is being typed', async ({
  open,
}) => {
  const idea = await sharedIdea();
  const page = await open(ana, ideaPath(idea));
  await field(page, 'Trial').fill('Half a sente');
  await edit(ben, idea, { experimentDate: '2026-03-02' });
  await expect(field(page, 'Date of the trial')).toHaveValue('2026-03-02');
  await page.keyboard.type('nce.');

  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await onServer(idea)).toMatchObject({
    experimentText: 'Half a sentence.',
    experimentDate: '2026-03-02',
  });
  await advanceTo(page, 'Verify');
});

test('advancing a changed idea asks for a reload, which keeps the typed text', async ({
  open,
}) => {
  const idea = await sharedIdea();
  const page = await open(ana, ideaPath(idea));
  await field(page, 'Trial').fill('A week at station 4.');
  await field(page, 'Date of the trial').fill('2026-03-01');
  await edit(ben, idea, { proposal: 'Paint the outlines.' });
  await expect(page.getByText('Paint the outlines.')).toBeVisible();

  await button(page, 'Advance to Verify').click();
  await expect(page.getByRole('alert')).toContainText(
    'This idea was updated, reload',
  );
  await button(page, 'Reload').click();
  await expect(button(page, 'Reload')).toBeHidden();

  await expect(field(page, 'Trial')).toHaveValue('A week at station 4.');
  await advanceTo(page, 'Verify');
});

test('one’s own invitation is not an update to reload for', async ({
  open,
}) => {
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, `${ideaPath(idea)}?focus=people`);
  await button(page, 'Invite').click();
  await button(page.getByRole('dialog'), /Ben Okafor/).click();
  await button(page.getByRole('dialog'), /^(Add|Invite)/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('tab', { name: 'Steps' }).click();
  await advanceTo(page, 'Experiment');
});

test('typed text outlives the page, and stays readable once its field is locked', async ({
  org,
  open,
}) => {
  const verifiers = [await org.add('Caro Lind'), await org.add('Dev Rao')];
  const idea = await ideaAt('verify', {
    author: ana,
    collaborators: [ben],
    verifiers,
  });
  const page = await open(ana, ideaPath(idea));
  await button(page, 'Edit Verify').click();
  await field(page, 'Result').fill('Even better on nights.');
  await expect(page.getByText('clears the confirmations')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Result')).toHaveValue('Even better on nights.');

  await ben.api.post(`/ideas/${idea.id}/advance`, {
    expectedUpdatedAt: idea.updatedAt,
  });
  await expectStep(page, 'Expand');
  await field(page, 'Place 1').fill('Station 5');
  await advanceTo(page, 'Review');
  await expect(page.getByText('Your unsaved text')).toBeVisible();
  await expect(page.getByText('Even better on nights.')).toBeVisible();
});

test('a trial on 1 March is on 1 March in Los Angeles', async ({ open }) => {
  const idea = await sharedIdea();
  const page = await open(ana, ideaPath(idea), {
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
  });
  await field(page, 'Trial').fill('A week at station 4.');
  await field(page, 'Date of the trial').fill('2026-03-01');
  await advanceTo(page, 'Verify');
  await expect(page.getByText('Trial on Mar 1, 2026')).toBeVisible();
  expect((await onServer(idea)).experimentDate).toBe('2026-03-01');
});

for (const [locale, reading] of [
  ['en-US', '$1,234.50'],
  ['de-DE', '1.234,50 $'],
]) {
  test(`savings typed as 1234,50 are 1234.50 in ${locale}`, async ({
    org,
    open,
  }) => {
    const idea = await ideaAt('review', {
      author: ana,
      verifiers: [ben, await org.add('Caro Lind')],
    });
    const page = await open(ana, ideaPath(idea), { locale });
    await field(page, 'Savings a year').fill('about ten');
    await button(page, 'Save').click();
    await expect(page.getByText('"about ten" is not a number')).toBeVisible();

    await field(page, 'Savings a year').fill('1234,50');
    await expect(page.getByText(`Read as ${reading}`)).toBeVisible();
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
    expect((await onServer(idea)).savingsEstimate).toBe(1234.5);
  });
}

test('a result that was being typed when a reject came is sent after the new trial', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('verify', { author: ana });
  const page = await open(ana, ideaPath(idea));
  await button(page, 'Edit Verify').click();
  await field(page, 'Result').fill('Down to 9 minutes.');
  await ben.api.post(`/ideas/${idea.id}/votes`, { vote: 'reject' });
  await field(page, 'Trial').fill('Ran it for a month.');
  await advanceTo(page, 'Verify');

  await expect(field(page, 'Result')).toHaveValue('Down to 9 minutes.');
  await button(page, 'Send to peers').click();
  await expect
    .poll(async () => (await ana.api.get(`/ideas/${idea.id}`)).verifyResult)
    .toBe('Down to 9 minutes.');
});
