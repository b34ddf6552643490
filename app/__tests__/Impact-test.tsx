import { screen, userEvent } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { ImpactScreen } from '../src/screens/ImpactScreen/ImpactScreen';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

test('the empty dashboard fills in live, and says why it has no ROI', async () => {
  const org = await newOrganization();
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const { navigations } = await renderScreen(ImpactScreen, { as: org.admin });
  await screen.findByText('No completed improvements in this period');

  await ideaAt('done', {
    author: org.admin,
    verifiers,
    fields: { hoursInvested: null },
  });
  await screen.findByText(/No hours were recorded/);
  expect(
    screen.getByText(/1 idea gave no savings or no hours/),
  ).toBeOnTheScreen();
  expect(screen.getByText('4 / 5')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('tab', { name: '90 days' }));
  await userEvent.press(
    await screen.findByRole('button', { name: /Completed/ }),
  );
  expect(navigations).toMatchObject([
    { name: 'Search', params: { doneWithinDays: 90 } },
  ]);
});
