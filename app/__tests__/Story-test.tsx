import { screen, userEvent } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { StoryScreen } from '../src/screens/StoryScreen/StoryScreen';
import { storyMarkup } from '../src/screens/StoryScreen/story';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
const print = jest.mocked(printAsync);

test('the phone prints the story with typed markup as text, and only a real failure is shown', async () => {
  const org = await newOrganization();
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const { id } = await ideaAt('done', {
    author: org.admin,
    verifiers,
    fields: { title: '<b>Tape</b> & glue' },
  });
  await renderScreen(StoryScreen, { as: org.admin, params: { id } });
  const press = async () =>
    userEvent.press(
      await screen.findByRole('button', { name: /^Print/, disabled: false }),
    );

  print.mockRejectedValueOnce(
    Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await press();
  const html = print.mock.calls[0]?.[0].html;
  expect(html).toContain('&lt;b&gt;Tape&lt;/b&gt; &amp; glue');
  expect(html).toMatch(new RegExp(`aria-label="http://[^"]+/app/ideas/${id}"`));
  expect(screen.queryByText(/could not be printed/)).toBeNull();

  print.mockRejectedValueOnce(new Error('No printer'));
  await press();
  expect(await screen.findByText(/could not be printed/)).toBeOnTheScreen();
});

test('an idea that was archived after done is not told to finish', async () => {
  const org = await newOrganization();
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const { id } = await ideaAt('done', { author: org.admin, verifiers });
  await org.admin.api.post(`/ideas/${id}/archive`, {});
  await renderScreen(StoryScreen, { as: org.admin, params: { id } });
  expect(
    await screen.findByText(/archived it after it was done/),
  ).toBeOnTheScreen();
});

test('a story calls its result measured only if the readings bear it out', async () => {
  const org = await newOrganization();
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const idea = await ideaAt('done', { author: org.admin, verifiers });
  const storyWith = (mean: number | null) =>
    storyMarkup(
      {
        ...idea,
        measurement: { what: 'Scrap', before: 10, after: 4, unit: 'kg' },
        readings: {
          ...idea.readings,
          series: [
            {
              ...{ unit: 'kg', days: 1, people: 1 },
              before: { count: 2, mean: 10 },
              after: { count: mean === null ? 0 : 1, mean },
            },
          ],
        },
      },
      'USD',
    );
  expect(storyWith(4)).toMatch(/Measured in .?3 readings/);
  expect(storyWith(9)).not.toContain('Measured in');
  expect(storyWith(null)).not.toContain('Measured in');
});
