import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import { DateField } from '../../src/components/DateField';
import { SourceSheet } from '../../src/components/media/capture/SourceSheet';
import { MODAL_FADE_MS } from '../../src/constants/timing';
import { Root } from '../../src/Root';
import { IdeaDetailScreen } from '../../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { renderScreen, renderWithStore } from '../support/render';
import { newOrganization } from '../support/server';

const isIos = Platform.OS === 'ios';

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

describe('DateField', () => {
  async function openPicker() {
    const onChange = jest.fn();
    await render(
      <DateField label="Due" value="2026-03-01" onChange={onChange} />,
    );
    await press('Due');
    return onChange;
  }

  test('reports the chosen day, and closes', async () => {
    const onChange = await openPicker();
    const picker = screen.getByTestId('date-picker');
    expect(picker.props.display).toBe(isIos ? 'inline' : undefined);
    await fireEvent(picker, 'valueChange', {}, new Date(2026, 2, 9));
    expect(onChange.mock.calls).toEqual([['2026-03-09']]);
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  test('closes on the marked day with Done on iOS, and by dismissing the dialog on Android', async () => {
    const onChange = await openPicker();
    expect(screen.queryAllByText('Done')).toHaveLength(isIos ? 1 : 0);
    if (isIos) await press('Done');
    else await fireEvent(screen.getByTestId('date-picker'), 'dismiss');
    expect(onChange.mock.calls).toEqual(isIos ? [['2026-03-01']] : []);
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });
});

describe('SourceSheet', () => {
  afterEach(() => jest.useRealTimers());

  test('opens the source at once on Android, and after the sheet has faded on iOS', async () => {
    jest.useFakeTimers();
    const [onChoose, onClose] = [jest.fn(), jest.fn()];
    await render(
      <SourceSheet visible photosOnly={false} {...{ onChoose, onClose }} />,
    );
    await fireEvent.press(screen.getByText('Take a photo'));
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChoose).toHaveBeenCalledTimes(isIos ? 0 : 1);
    await jest.advanceTimersByTimeAsync(MODAL_FADE_MS);
    expect(onChoose.mock.calls).toEqual([['photo']]);
  });
});

describe('ResultFields', () => {
  test('offers a keypad with a minus sign for a reading', async () => {
    const { admin } = await newOrganization();
    const { id } = await ideaAt('verify', { author: admin });
    await renderScreen(IdeaDetailScreen, { as: admin, params: { id } });
    await press('Edit Verify');
    await press('Add before and after numbers');
    expect(screen.getByLabelText('Before')).toHaveProp(
      'keyboardType',
      isIos ? 'numbers-and-punctuation' : 'numeric',
    );
  });
});

// Navigation, modals, lists and inputs come from libraries that have code for each phone.
test('an idea is written, submitted and opened through the real navigators', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />, { as: admin });
  await screen.findByText('No ideas yet');
  await press('New idea');
  await fireEvent.changeText(
    await screen.findByLabelText('Title'),
    'Move the printer',
  );
  await fireEvent.changeText(screen.getByLabelText('Problem'), 'It is far.');
  await press('Submit');
  await screen.findByLabelText('Step 1 of 5: Relate');

  await press('Back');
  await waitFor(() => expect(screen.queryByTestId('current-step')).toBeNull());
  await userEvent.press(screen.getByLabelText(/^Score/));
  expect(await screen.findByText('Your balance')).toBeOnTheScreen();
});
