import type { Notice } from '@frontline/core';
import { act, screen, userEvent } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { streamPushChannel } from '../src/effects/live/streamPush';
import { createLocalPushChannel } from '../src/helpers/device/push';
import { PushNotices } from '../src/navigations/PushNotices';
import { FeedScreen } from '../src/screens/FeedScreen/FeedScreen';
import { untilLive } from './support/app';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const mention: Notice = {
  kind: 'mentioned',
  ideaId: 'b0e1c7a2-52c5-4f0e-9d0c-3a1f6f1d2e44',
  title: 'Label the valves',
  actorName: 'Ben Okoro',
};

test('a notice from the local channel opens its place', async () => {
  const channel = createLocalPushChannel();
  const { navigations } = await renderScreen(() => (
    <PushNotices channel={channel} />
  ));
  await act(() => channel.deliver(mention));
  await screen.findByText(/Ben Okoro.*Label the valves/);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(navigations).toMatchObject([
    { name: 'IdeaDetail', params: { id: mention.ideaId, focus: 'comments' } },
  ]);
});

test("the stream's channel carries what a colleague does", async () => {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Lima'), await org.add('Ben Okoro')];
  const idea = await ideaAt('relate', { author: ana });
  const { store } = await renderScreen(
    () => <PushNotices channel={streamPushChannel} />,
    {
      as: ana,
    },
  );
  // Notices are not replayed, so the stream has to be open first.
  await untilLive(store);
  await ben.api.post(`/ideas/${idea.id}/comments`, { text: 'Good one' });
  expect(
    await screen.findByText(new RegExp(`Ben Okoro.*${idea.title}`)),
  ).toBeOnTheScreen();
});

test.each([
  ['refuses', async () => null],
  ['fails', () => Promise.reject(new Error('Not allowed'))],
])('the app works when registration %s', async (_, register) => {
  const channel = { ...createLocalPushChannel(), register };
  const org = await newOrganization();
  const { title } = await ideaAt('relate', { author: org.admin });
  await renderScreen(
    () => (
      <>
        <FeedScreen />
        <PushNotices channel={channel} />
      </>
    ),
    { as: org.admin },
  );
  expect((await screen.findAllByText(title))[0]).toBeOnTheScreen();
});
