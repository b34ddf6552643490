import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { captureRef } from 'react-native-view-shot';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { useGetIdeaQuery } from '../src/api/feed';
import { CaptureHost } from '../src/screens/IdeaDetailScreen/media/CaptureHost';
import { StepMedia } from '../src/screens/IdeaDetailScreen/media/StepMedia';
import { NewIdeaScreen } from '../src/screens/NewIdeaScreen/NewIdeaScreen';
import { until } from './support/app';
import { network } from './support/network';
import {
  cachedFile,
  cachedFiles,
  cachedPhoto,
  pathOf,
  wipePhone,
} from './support/phoneFiles';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { lens } = require('expo-camera');
const answer = (ask: unknown, granted: boolean) =>
  (ask as jest.Mock).mockResolvedValue({ granted });
const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

let ana: Account;

beforeEach(async () => {
  ana = await (await newOrganization()).add('Ana Lima');
  answer(Camera.requestCameraPermissionsAsync, true);
  answer(Camera.requestMicrophonePermissionsAsync, true);
  answer(requestMediaLibraryPermissionsAsync, true);
});
afterEach(wipePhone);

/** Shows the Relate step of a new idea, takes a source, and gives a way to read its media. */
async function openSource(source: RegExp) {
  const { id } = await ideaAt('relate', { author: ana });
  function Step() {
    const { data } = useGetIdeaQuery(id);
    return data ? (
      <CaptureHost>
        <StepMedia idea={data} step="relate" />
      </CaptureHost>
    ) : null;
  }
  await renderScreen(Step, { as: ana });
  await press(/^Add photo or video/);
  await press(source);
  return async () => (await ana.api.get(`/ideas/${id}`)).media;
}

test.each([
  [
    'camera',
    /Take a photo/,
    Camera.requestCameraPermissionsAsync,
    'Camera access is off',
  ],
  [
    'library',
    /Choose from library/,
    requestMediaLibraryPermissionsAsync,
    'Photo library access is off',
  ],
])(
  'a denied %s is explained, Settings opens, and the idea still saves',
  async (_, source, ask, title) => {
    answer(ask, false);
    jest.mocked(openSettings).mockClear();
    const { navigations } = await renderScreen(NewIdeaScreen, { as: ana });
    await press('Add photo or video');
    await press(source);
    await screen.findByText(title);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await fireEvent.changeText(
      screen.getByLabelText('Title'),
      'Guard on the saw',
    );
    await fireEvent.changeText(screen.getByLabelText('Problem'), 'It rattles.');
    await press('Submit');
    await until(() => navigations.some(({ name }) => name === 'IdeaDetail'));
  },
);

test('takes a photo with the torch, flips, retakes, and sends it shrunk', async () => {
  lens.takePictureAsync.mockImplementation(async () => ({
    uri: await cachedPhoto(4032, 3024),
  }));
  const media = await openSource(/Take a photo/);
  await press('Torch', 'switch');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  await press('Flip camera');
  expect(screen.getByTestId('camera').props).toMatchObject({
    facing: 'front',
    enableTorch: false,
  });
  await press('Take photo');
  await press('Retake');
  await press('Take photo');
  await fireEvent.changeText(await screen.findByLabelText('Caption'), 'Leak');
  await press('Retake');
  await press('Discard');
  await press('Take photo');
  await press('Use photo');

  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect(await media()).toMatchObject([{ width: 2048, height: 1536 }]);
  expect(cachedFiles()).toEqual([]);
});

test('records without sound when the microphone is denied, for 60 s at most', async () => {
  answer(Camera.requestMicrophonePermissionsAsync, false);
  lens.recordAsync.mockImplementation(
    () =>
      new Promise((resolve) =>
        lens.stopRecording.mockImplementation(() =>
          resolve({ uri: cachedFile('video') }),
        ),
      ),
  );
  await openSource(/Record a video/);
  await screen.findByText(/has no sound/);
  expect(screen.getByTestId('camera').props).toMatchObject({
    mode: 'video',
    mute: true,
    videoBitrate: 1_500_000,
  });

  await press('Start recording');
  expect(lens.recordAsync).toHaveBeenCalledWith({
    maxDuration: 60,
    codec: 'avc1',
  });
  await screen.findByText(/^5\d s left$/);
  await press('Stop recording');
  await press('Retake');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Use video' });
  await press('Retake');
  await press('Discard');
  await screen.findByRole('button', { name: 'Start recording' });
});

test('refuses a 63 s clip from the library, naming the limit', async () => {
  const clip = {
    uri: cachedFile('video'),
    type: 'video',
    duration: 63_000,
    width: 1,
    height: 1,
  } as const;
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [clip] });
  await openSource(/Choose from library/);
  await screen.findByText(
    'A video can be at most 60 s long. This one is 63 s.',
  );
  expect(network.requests.join()).not.toContain('/media');
});

test('sends the marked picture in place of the photo, and shows it in the viewer', async () => {
  const photo = {
    uri: await cachedPhoto(400, 300),
    type: 'image',
    width: 400,
    height: 300,
  } as const;
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [photo] });
  jest
    .mocked(captureRef)
    .mockResolvedValue(pathOf(await cachedPhoto(800, 600)));
  const media = await openSource(/Choose from library/);
  await fireEvent(await screen.findByLabelText('Photo'), 'load', {
    nativeEvent: { source: photo },
  });
  await press('Mark up');
  const nativeEvent = { locationX: 9, locationY: 9, pageX: 9, pageY: 9 };
  await fireEvent(screen.getByLabelText('Drawing area'), 'responderGrant', {
    nativeEvent,
  });
  await press('Close');
  await screen.findByText('Discard your marks?');
  await press('Cancel');
  await press('Done');
  await fireEvent.changeText(
    await screen.findByLabelText('Caption'),
    'The leak',
  );
  await press('Use photo');

  await press('Photo 1 of 1: The leak');
  expect(await media()).toMatchObject([{ width: 800, caption: 'The leak' }]);
  await press('Zoom in');
  await press('Close');
  expect(screen.queryByLabelText('Zoom in')).toBeNull();
});
