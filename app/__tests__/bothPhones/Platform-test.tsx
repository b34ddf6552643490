import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createContext } from 'react';
import { Appearance, Platform, Text } from 'react-native';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import { DateField } from '../../src/components/DateField';
import { Sheet } from '../../src/components/Sheet';
import { Root } from '../../src/Root';
import { IdeaDetailScreen } from '../../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { renderScreen, renderWithStore } from '../support/render';
import { newOrganization } from '../support/server';

const isIos = Platform.OS === 'ios';

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

describe('DateField', () => {
  const dialog = jest.mocked(DateTimePickerAndroid);
  const field = (onChange: jest.Mock, value = '2026-03-01') => (
    <DateField label="Due" value={value} onChange={onChange} />
  );
  const picker = () =>
    isIos
      ? screen.getByTestId('date-picker').props
      : dialog.open.mock.calls[0]![0];
  const isOpen = () =>
    isIos
      ? screen.queryByTestId('date-picker') !== null
      : dialog.open.mock.calls.length > dialog.dismiss.mock.calls.length;

  async function openPicker() {
    dialog.open.mockClear();
    dialog.dismiss.mockClear();
    const onChange = jest.fn();
    await render(field(onChange));
    await press('Due');
    expect(isOpen()).toBe(true);
    return onChange;
  }

  test('stays as it is through a live update, reports the chosen day, and closes', async () => {
    const stale = await openPicker();
    const onChange = jest.fn();
    await screen.rerender(field(onChange, '2026-04-01'));
    expect(dialog.open).toHaveBeenCalledTimes(isIos ? 0 : 1);
    expect(screen.queryAllByTestId('date-picker')).toHaveLength(isIos ? 1 : 0);

    await act(() => picker().onValueChange({}, new Date(2026, 2, 9)));
    expect(onChange.mock.calls).toEqual([['2026-03-09']]);
    expect(stale).not.toHaveBeenCalled();
    expect(isOpen()).toBe(false);
  });

  test('closes on the marked day with Done on iOS, and by dismissing the dialog on Android', async () => {
    const onChange = await openPicker();
    expect(screen.queryAllByText('Done')).toHaveLength(isIos ? 1 : 0);
    if (isIos) await press('Done');
    else await act(() => picker().onDismiss());
    expect(onChange.mock.calls).toEqual(isIos ? [['2026-03-01']] : []);
    expect(isOpen()).toBe(false);
  });

  test("keeps Android's dialog light", async () => {
    const setScheme = jest.spyOn(Appearance, 'setColorScheme').mockClear();
    await openPicker();
    expect(setScheme.mock.calls).toEqual(isIos ? [] : [['light']]);
  });
});

describe('Overlay', () => {
  test("keeps its children's context, and closes on the phone's own way back", async () => {
    const Words = createContext('lost');
    const onClose = jest.fn();
    await render(
      <Words value="kept">
        <Sheet visible title="Sheet" onClose={onClose}>
          <Words.Consumer>{(words) => <Text>{words}</Text>}</Words.Consumer>
        </Sheet>
      </Words>,
    );
    expect(screen.getByText('kept')).toBeOnTheScreen();
    await fireEvent(
      screen.getByTestId('overlay'),
      isIos ? 'accessibilityEscape' : 'requestClose',
    );
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('MeasurementFields', () => {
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
  // Not `userEvent`, whose press a busy machine can stretch into a tab's long press.
  await fireEvent.press(screen.getByLabelText(/^Score/));
  expect(await screen.findByText('Your balance')).toBeOnTheScreen();
});
