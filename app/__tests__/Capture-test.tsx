import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { PixelRatio, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { ffmpeg, sampleVideo } from '../../server/test/sampleMedia.ts';
import { useGetIdeaQuery } from '../src/api/feed';
import { pickingFor } from '../src/effects/uploads/interruptedPick';
import { InterruptedPick } from '../src/screens/FeedScreen/InterruptedPick';
import { CaptureHost } from '../src/screens/IdeaDetailScreen/media/CaptureHost';
import { StepMedia } from '../src/screens/IdeaDetailScreen/media/StepMedia';
import { NewIdeaScreen } from '../src/screens/NewIdeaScreen/NewIdeaScreen';
import { startApp, until } from './support/app';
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
const { recorder } = require('expo-audio');
const choose = (...assets: object[]) =>
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets });
const answer = (ask: unknown, granted: boolean) =>
  (ask as jest.Mock).mockResolvedValue({ granted });
const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

const hidden = { includeHiddenElements: true };
const fullSize = () => screen.getByTestId('full-size', hidden);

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

test('offers to keep a part of a 63 s clip from the library', async () => {
  choose({
    uri: cachedFile(await sampleVideo({ seconds: 63 })),
    type: 'video',
    duration: 63_000,
  });
  const media = await openSource(/Choose from library/);
  await screen.findByText('0:00 to 1:00 of 1:03 is kept.');
  await press('End a second later');
  await press('Start a second later');
  await screen.findByText('0:02 to 1:01 of 1:03 is kept.');
  await press('Use this part');
  // The server converts the part, at the lowest priority.
  await screen.findByRole(
    'button',
    { name: 'Video 1 of 1' },
    { timeout: 150_000 },
  );
  expect((await media())[0].durationSeconds).toBeCloseTo(59, 0);
}, 180_000);

test('records a voice note with one button, once the microphone is allowed', async () => {
  answer(requestRecordingPermissionsAsync, false);
  recorder.uri = cachedFile(await ffmpeg('-f lavfi -i sine -t 2', 'out.m4a'));
  const media = await openSource(/Record a voice note/);
  await press('Start recording');
  await screen.findByText('Microphone access is off');

  answer(requestRecordingPermissionsAsync, true);
  await press(/^Add photo or video/);
  await press(/Record a voice note/);
  await press('Start recording');
  await press('Stop recording');
  await press('Use voice note');
  await press('Play: Voice note 1 of 1');
  await screen.findByRole('button', { name: 'Pause: Voice note 1 of 1' });
  expect(await media()).toMatchObject([{ kind: 'audio' }]);
});

test('keeps a long screenshot readable, and the order of picking until it is changed', async () => {
  choose(
    { uri: await cachedPhoto(1080, 14_000) },
    { uri: cachedFile('%PDF-1.7'), fileName: 'plan.jpg' },
    { uri: await cachedPhoto(400, 300) },
  );
  const media = await openSource(/Choose from library/);
  await screen.findByText('plan.jpg: This file is not a photo or a video.');
  await press('Use all 2');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  expect(await media()).toMatchObject([{ width: 720 }, { width: 400 }]);

  await press('Reorder');
  await press('Move earlier: Photo 2 of 2');
  await until(async () => (await media())[0].width === 400);
});

test('opens for review what was chosen while Android had ended the app', async () => {
  const { id: ideaId } = await ideaAt('relate', { author: ana });
  const store = await startApp({ as: ana });
  store.dispatch(pickingFor({ ideaId, step: 'relate', isDraft: false }));
  const assets = [{ uri: await cachedPhoto(), width: 400, height: 300 }];
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue({ canceled: false, assets });
  await renderScreen(InterruptedPick);
  await press('Use photo');
  await until(
    async () => (await ana.api.get(`/ideas/${ideaId}`)).media.length === 1,
  );
});

test('sends the blurred picture at full size in place of the photo, and shows it in the viewer', async () => {
  const photo = {
    uri: await cachedPhoto(1600, 1200),
    width: 1600,
    height: 1200,
  };
  choose(photo);
  // Like a phone, it captures the pixels that the view is laid out with.
  jest.mocked(captureRef).mockImplementation(async () => {
    const { width, height } = StyleSheet.flatten(fullSize().props.style);
    const scale = PixelRatio.get();
    return pathOf(await cachedPhoto(width * scale, height * scale));
  });
  const media = await openSource(/Choose from library/);
  await fireEvent(await screen.findByLabelText('Photo'), 'load', {
    nativeEvent: { source: photo },
  });
  await press('Mark up');
  await press('Blur', 'radio');
  const nativeEvent = { locationX: 9, locationY: 9, pageX: 9, pageY: 9 };
  await fireEvent(screen.getByLabelText('Drawing area'), 'responderGrant', {
    nativeEvent,
  });
  await press('Close');
  await screen.findByText('Discard your marks?');
  await press('Cancel');
  await press('Done');
  const layers = (await waitFor(fullSize)).queryAll(
    ({ props }) => props.onLoad,
  );
  expect(layers).toHaveLength(2);
  for (const layer of layers) {
    expect(captureRef).not.toHaveBeenCalled();
    await fireEvent(layer, 'load', { nativeEvent: {} });
  }
  await fireEvent.changeText(
    await screen.findByLabelText('Caption'),
    'The leak',
  );
  await press('Use photo');

  await press('Photo 1 of 1: The leak');
  expect(await media()).toMatchObject([{ width: 1600, caption: 'The leak' }]);
  expect(cachedFiles()).toEqual([]);
  await press('Zoom in');
  await press('Close');
  expect(screen.queryByLabelText('Zoom in')).toBeNull();
});
