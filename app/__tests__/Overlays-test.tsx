import { StackActions } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Modal, Text } from 'react-native';
import { mediaForm } from '../../e2e/support/api.ts';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { samplePhoto } from '../../e2e/support/samplePhoto.ts';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { ios } from './support/iosModal';
import { cachedPhoto, wipePhone } from './support/phoneFiles';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

describe("the stand-in for iOS's Modal", () => {
  const modal = (name: string, child?: React.ReactNode) => (
    <Modal key={name} aria-label={name}>
      <Text>{name}</Text>
      {child}
    </Modal>
  );

  test('leaves a layer behind when a modal closes with its child', async () => {
    await render(modal('Viewer', modal('Question')));
    expect(screen.getByText('Question')).toBeOnTheScreen();
    await screen.rerender(<></>);
    expect(ios.takeFaults()).toEqual([
      'Viewer stays behind and swallows every touch',
    ]);
  });

  test.each([
    ['another', () => render(modal('Task'))],
    ['the picker', () => render(<></>).then(ios.presentPicker)],
  ])('never shows a modal that opens while %s closes', async (_, start) => {
    await start();
    await screen.rerender(modal('Question'));
    expect(screen.queryByText('Question')).toBeNull();
    expect(ios.takeFaults()).toEqual(['Question is never shown']);
  });
});

describe('on iOS', () => {
  const press = async (name: string | RegExp) => {
    const all = await screen.findAllByRole('button', { name, disabled: false });
    await userEvent.press(all.at(-1)!);
  };
  const expectUncovered = () =>
    waitFor(() => expect(screen.queryAllByTestId('overlay')).toHaveLength(0));

  let ana: Account;
  let id: string;
  const openIdea = (focus?: string) =>
    renderScreen(IdeaDetailScreen, { as: ana, params: { id, focus } });

  beforeEach(async () => {
    ana = (await newOrganization()).admin;
    ({ id } = await ideaAt('relate', { author: ana }));
    for (const ask of [
      Camera.requestCameraPermissionsAsync,
      requestMediaLibraryPermissionsAsync,
    ])
      (ask as jest.Mock).mockResolvedValue({ granted: true });
  });
  afterEach(wipePhone);

  test('Discard in the camera uncovers the screen', async () => {
    const { lens } = require('expo-camera');
    lens.takePictureAsync.mockResolvedValue({ uri: await cachedPhoto() });
    await openIdea();
    await press(/^Add photo or video/);
    await press(/Take a photo/);
    await press('Take photo');
    await screen.findByText('Use photo');
    await press('Close');
    await press('Discard');
    await expectUncovered();
  });

  test.each(['this person', 'a colleague'])(
    'the viewer and its question go when %s removes the photo',
    async (who) => {
      const path = `/ideas/${id}/media`;
      const form = mediaForm(await samplePhoto(), { step: 'relate' });
      const photo = await ana.api.post(path, form);
      await openIdea();
      await press('Photo 1 of 1');
      await press('Remove');
      await screen.findByText('Remove this photo?');
      if (who === 'this person') await press('Remove');
      else await ana.api.send('DELETE', `${path}/${photo.id}`, {});
      await expectUncovered();
    },
  );

  test('the review opens while the library is still closing', async () => {
    const asset = { uri: await cachedPhoto(), width: 400, height: 300 };
    jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
      ios.presentPicker();
      return { canceled: false, assets: [{ ...asset, type: 'image' }] };
    });
    await openIdea();
    await press(/^Add photo or video/);
    await press(/Choose from library/);
    expect(await screen.findByText('Use photo')).toBeOnTheScreen();
  });

  test('a sheet scrolls from plain text, and its touches stop outside the layer', async () => {
    await openIdea();
    await press(/^Add photo or video/);
    const holders = [];
    for (
      let view = screen.getByTestId('overlay');
      view.parent;
      view = view.parent
    ) {
      if (view.type === 'RNSFullWindowOverlay') holders.push('the layer');
      if (view.props.onStartShouldSetResponder?.()) holders.push('a view');
    }
    expect(holders).toEqual(['the layer', 'a view']);
  });

  test('a sheet does not stay over the screen that a notice opens', async () => {
    const { navigation } = await openIdea();
    await press(/^Add photo or video/);
    await screen.findByTestId('overlay');
    await act(() => navigation.dispatch(StackActions.push('Tested', { id })));
    expect(
      screen.queryAllByTestId('overlay', { includeHiddenElements: true }),
    ).toHaveLength(0);
  });

  test('Delete task shows its question', async () => {
    await ana.api.post(`/ideas/${id}/tasks`, { text: 'Buy hooks' });
    await openIdea('people');
    await press(/^Edit task/);
    await fireEvent.press(screen.getByRole('button', { name: 'Delete task' }));
    await press('Delete');
    await expectUncovered();
    expect((await ana.api.get(`/ideas/${id}/tasks`)).items).toEqual([]);
  });
});
