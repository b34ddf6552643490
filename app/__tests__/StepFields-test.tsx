import { screen } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { fill, press } from './support/forms';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

async function prepareIdea(step: 'verify' | 'expand') {
  const org = await newOrganization();
  const ben = await org.add('Ben Cole');
  const verifiers = step === 'expand' ? [ben, await org.add('Caro Lind')] : [];
  const { id } = await ideaAt(step, { author: org.admin, verifiers });
  const show = () =>
    renderScreen(IdeaDetailScreen, { as: org.admin, params: { id } });
  return { author: org.admin, ben, path: `/ideas/${id}`, show };
}

test('removing the numbers asks first, unless they are blank', async () => {
  await (await prepareIdea('verify')).show();
  await press('Edit Verify');
  await press(/^Add .*numbers/);
  await press('Remove the numbers');
  await press(/^Add .*numbers/);
  await fill('Before', '18');
  await press('Remove the numbers');
  await press('Cancel');
  expect(screen.getByLabelText('Before')).toHaveDisplayValue('18');
  await press('Remove the numbers');
  await press('Discard');
  expect(screen.queryByLabelText('Before')).toBeNull();
});

test('removing a place asks first, unless it is blank', async () => {
  await (await prepareIdea('expand')).show();
  await fill('Place 1', 'Dock');
  await press(/^Add .*place/);
  await press(/^Add .*place/);
  await fill('Place 3', 'Paint shop');
  await press('Remove place 2');
  await press('Remove place 1');
  expect(screen.getByLabelText('Place 1')).toHaveDisplayValue('Dock');
  await press('Discard');
  expect(screen.getByLabelText('Place 1')).toHaveDisplayValue('Paint shop');
  expect(screen.queryByLabelText('Place 2')).toBeNull();
});

test('attempts before the latest five are shown on request', async () => {
  const { author, ben, path, show } = await prepareIdea('verify');
  for (let round = 1; round <= 11; round++) {
    await ben.api.post(`${path}/votes`, { vote: 'reject' });
    const { updatedAt } = await author.api.get(path);
    await author.api.post(`${path}/advance`, {
      expectedUpdatedAt: updatedAt,
      experimentText: `Trial ${round + 1}.`,
    });
  }
  await show();
  expect(await screen.findAllByText(/^Attempt \d/)).toHaveLength(5);

  await press('Show more');
  await screen.findByText('Attempt 2');
  await press('Show more');
  await screen.findByText('Attempt 1');
  expect(screen.getAllByText(/^Attempt \d/)).toHaveLength(11);
  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});
