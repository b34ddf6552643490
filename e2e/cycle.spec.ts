import {
  advanceTo,
  balances,
  button,
  confirm,
  edit,
  expectStep,
  field,
  ideaPath,
  rate,
} from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

test('three people take an idea from a draft to done', async ({
  org,
  open,
}) => {
  test.slow();
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const page = await open(ana, '/app/new');
  await field(page, 'Title').fill('Tape holder at each bench');
  await field(page, 'Problem').fill('We walk to the far rack for tape.');
  await button(page, 'Submit').click();
  await expect(page.getByText('Thank you!')).toBeInViewport();
  await advanceTo(page, 'Experiment');
  await expect(button(page, /^Add photo or video/).first()).toBeInViewport();

  await button(page, 'Advance to Verify').click();
  await expect(page.getByRole('alert').last()).toContainText(
    /Describe the trial\s+Give the date of the trial/,
  );
  await field(page, 'Trial').fill('Hung a holder at bench 2 for a week.');
  await button(page, 'Yesterday').click();
  await advanceTo(page, 'Verify');

  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(button(page, /^Advance/)).toHaveCount(0);
  await button(page, 'Add before and after numbers').click();
  await field(page, 'What you measured').fill('Time to pack a box');
  await field(page, 'Before').fill('4');
  await field(page, 'After').fill('3');
  await field(page, 'Unit').fill('min');
  await button(page, 'Add how often it happens').click();
  await field(page, 'How often it happens').fill('60');
  await expect(page.getByText('−25%')).toBeVisible();
  await button(page, 'Send to peers').click();
  const sentence = 'Time to pack a box fell from 4 to 3 min (-25%).';
  await expect(page.getByText(sentence)).toBeVisible();
  await button(page, 'Nudge Ben Okafor').click();
  await expect(page.getByText('Nudged today')).toBeVisible();

  const bensPage = await open(ben, '/app/verify');
  await expect(bensPage.getByTestId('verifier-card')).toContainText(
    /fell from 4 to 3.*far rack.*bench 2/,
  );
  await confirm(bensPage);
  await confirm(await open(caro, page.url()));
  await expect(page.getByText('2 of 2 confirmed')).toBeVisible();
  await advanceTo(page, 'Expand');

  await field(page, 'Place 1').fill('Bench 3');
  await button(page, 'Add a place').click();
  await advanceTo(page, 'Review');

  await field(page, 'Lessons learned').fill('Ask the night shift first.');
  await rate(page, 'Effect on morale', 4);
  await rate(page, 'Effect on customers', 2);
  await expect(page.getByText('suggests $6,250 a year')).toBeVisible();
  await expect(
    page.getByText('1 min × $0.4167 × 60 a day × 250 working days'),
  ).toBeVisible();
  await button(page, 'Use this figure').click();
  await field(page, 'Hours invested').fill('3');
  // Both are soon gone, so the watch starts before the press.
  await Promise.all([
    expect(page.getByText('+40 points for you')).toBeVisible(),
    expect(page.getByTestId('confetti')).toBeAttached(),
    advanceTo(page, 'Done'),
  ]);
  expect(await balances(ana, ben, caro)).toEqual([80, 5, 5]);
  expect(
    await ana.api.get(`/ideas/${page.url().split('/').at(-1)}`),
  ).toMatchObject({
    verifyResult: sentence,
    places: [{ name: 'Bench 3' }],
    moraleImpact: 4,
    customerImpact: 2,
    savingsEstimate: 6250,
    hoursInvested: 3,
  });
});

test('an idea is rejected, tried again, finished and copied by another team', async ({
  org,
  open,
}) => {
  test.slow();
  const returns = await org.admin.api.post('/admin/teams', { name: 'Returns' });
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const dev = await org.add('Dev Rao');
  const eli = await org.add('Eli Novak', { teamIds: [returns.id] });
  const idea = await ideaAt('verify', {
    author: ana,
    collaborators: [ben],
    verifiers: [dev],
  });

  const carosPage = await open(caro, '/app/verify');
  await button(carosPage, 'Reject').click();
  await carosPage
    .getByRole('checkbox', { name: 'The trial was too short.' })
    .click();
  await button(carosPage, 'Yes, reject').click();
  await expect(carosPage.getByText('Nothing to verify')).toBeVisible();

  const page = await open(ana, ideaPath(idea));
  await expectStep(page, 'Experiment');
  await expect(page.getByText('Caro Lind sent this back')).toBeInViewport();
  await expect(page.getByText('The trial was too short.')).toBeInViewport();
  await expect(page.getByText('This step has paid before')).toBeVisible();
  await field(page, 'Trial').fill('Ran it for a month, on all shifts.');
  await advanceTo(page, 'Verify');
  await expect(page.getByText('there are no new points')).toBeVisible();
  await field(page, 'Result').fill(
    'Changeover fell to 12 minutes on every shift.',
  );
  await button(page, 'Send to peers').click();

  await expect(carosPage.getByTestId('verifier-card')).toContainText(
    '12 minutes on every shift',
  );
  await confirm(carosPage);
  await dev.api.post(`/ideas/${idea.id}/votes`, { vote: 'confirm' });
  await expect(page.getByText('2 of 2 confirmed')).toBeVisible();
  await advanceTo(page, 'Expand');
  await button(page, /^Team to tell about place 1/).click();
  await page.getByRole('radio', { name: 'Tell Returns' }).click();
  await advanceTo(page, 'Review');
  await field(page, 'Lessons learned').fill('A week proves little.');
  await rate(page, 'Effect on morale', 5);
  await rate(page, 'Effect on customers', 3);
  await advanceTo(page, 'Done');

  expect((await eli.api.get('/inbox')).items).toMatchObject([
    { ideaId: idea.id },
  ]);
  const elisPage = await open(eli, ideaPath(idea));
  await button(elisPage, 'Try this in my team').click();
  await expect(field(elisPage, 'Proposed change')).toHaveValue(
    'Ran it for a month, on all shifts.',
  );
  await expect(
    elisPage.getByText('A week proves little.').filter({ visible: true }),
  ).toHaveCount(1);
  await button(elisPage, 'Submit').click();
  await expectStep(elisPage, 'Relate');
  await expect(
    elisPage.getByText('Based on an idea from General'),
  ).toBeVisible();
  await advanceTo(elisPage, 'Experiment');
  await expect(page.getByTestId('spread')).toContainText(/Returns.*Experiment/);

  await button(page, /^Attempt 1/).click();
  await expect(page.getByTestId('attempts')).toContainText(
    /one week.*18 to 11 minutes.*Dev Rao.*Caro Lind.*too short/,
  );

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(
    page
      .getByTestId('timeline')
      .getByRole('listitem')
      .filter({ hasNotText: 'edited the idea' }),
  ).toHaveText([
    /Ana Ruiz submitted the idea/,
    /Ana Ruiz added Ben Okafor/,
    /advanced it to Experiment(?=.*Ana Ruiz \+5)(?=.*Ben Okafor \+5)/,
    /advanced it to Verify(?=.*Ana Ruiz \+5)(?=.*Ben Okafor \+5)/,
    /Dev Rao confirmed the result.*Dev Rao \+5/,
    /Caro Lind rejected the result.*too short.*Caro Lind \+5/,
    /advanced it to Verify[^+]*$/,
    /Ana Ruiz sent the result to peers/,
    /Caro Lind confirmed the result.*Caro Lind \+5/,
    /Dev Rao confirmed the result.*Dev Rao \+5/,
    /advanced it to Expand.*\+5.*\+5/,
    /advanced it to Review.*\+5.*\+5/,
    /advanced it to Done(?=.*Ana Ruiz \+20)(?=.*Ben Okafor \+20)/,
    /Eli Novak is trying it in Returns/,
  ]);
  const earned = page.getByTestId('earnings').getByRole('listitem');
  for (const [name, points] of Object.entries({
    Ana: 40,
    Ben: 40,
    Caro: 10,
    Dev: 10,
  })) {
    await expect(earned.filter({ hasText: name })).toContainText(`+${points}`);
  }
  expect(await balances(ana, ben, caro, dev, eli)).toEqual([
    40, 40, 10, 10, 10,
  ]);
});

test('the next idea follows a vote, and a vote on a changed result is refused without losing its comment', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const second = await ideaAt('verify', {
    author: ana,
    verifiers: [caro],
    fields: { title: 'Floor marks' },
  });
  await ideaAt('verify', { author: ana, fields: { title: 'Tape holder' } });
  const page = await open(ben, '/app/verify');
  // With live updates down, only the round that the vote names can protect it.
  await page.route('**/events', () => undefined);
  await page.reload();
  const card = page.getByTestId('verifier-card');
  await expect(card).toContainText('Tape holder');
  await confirm(page);
  await expect(card).toContainText('Floor marks');

  await button(page, 'Confirm').click();
  await field(page, 'Comment').fill('Saw it on Monday.');
  await edit(ana, second, { verifyResult: 'It made no difference.' });
  await button(page, 'I saw it').click();
  await expect(page.getByText('Read it again, then vote.')).toBeVisible();
  await expect(card).toContainText('It made no difference.');
  expect(await balances(ben)).toEqual([5]);

  await confirm(page);
  expect((await ana.api.get(`/ideas/${second.id}`)).voting.votes).toMatchObject(
    [{ round: 2, comment: 'Saw it on Monday.' }],
  );
});

test('an archived idea is read-only, and comes back at its step', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('experiment', { author: ana });
  const page = await open(org.admin, ideaPath(idea));
  await button(page, 'Archive this idea').click();
  await button(page, 'Archive').click();
  await expect(page.getByText('Say why')).toBeVisible();
  await field(page, 'Reason').fill('The line has closed.');
  await button(page, 'Archive').click();

  const anasPage = await open(ana, ideaPath(idea));
  await expect(anasPage.getByText('The line has closed.')).toBeVisible();
  await expect(button(anasPage, /^(Advance|Edit|Restore)/)).toHaveCount(0);

  await button(page, 'Restore').click();
  await expect(button(anasPage, 'Advance to Verify')).toBeVisible();
  expect(await balances(ana)).toEqual([10]);
});

test('reaching done throws no confetti at someone who asked for reduced motion', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const idea = await ideaAt('review', { author: ana, verifiers });
  await edit(ana, idea, {
    reviewText: 'Label first.',
    moraleImpact: 4,
    customerImpact: 3,
  });
  const page = await open(ana, ideaPath(idea), { reducedMotion: 'reduce' });
  await advanceTo(page, 'Done');
  await expect(page.getByText('+40 points for you')).toBeVisible();
  // Counted once: an assertion that waits would pass when the confetti had fallen.
  expect(await page.getByTestId('confetti').count()).toBe(0);
});

test('the Comments tab marks what is new until it is opened', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, ideaPath(idea));
  await expectStep(page, 'Relate');
  await org.admin.api.post(`/ideas/${idea.id}/comments`, {
    text: 'Line 2 has it too.',
  });

  await page.getByRole('tab', { name: 'Comments (1), new' }).click();
  await expect(page.getByText('Line 2 has it too.')).toBeVisible();
  await page.getByRole('tab', { name: 'Steps' }).click();
  await expect(
    page.getByRole('tab', { name: 'Comments (1)', exact: true }),
  ).toBeVisible();
});
