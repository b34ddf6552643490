import { fireEvent, render, screen } from '@testing-library/react-native';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../src/components/Button';
import { ConfirmSheet } from '../src/components/ConfirmSheet';
import { ErrorNotice } from '../src/components/ErrorNotice';
import { IconButton } from '../src/components/IconButton';
import { InputRoot } from '../src/components/InputRoot';
import { sliderProps } from '../src/components/media/sliderProps';
import { OfflineBanner } from '../src/components/OfflineBanner';
import { TextField } from '../src/components/TextField';

describe('nothing goes round the shared parts', () => {
  const folder = join(__dirname, '../src');
  const sources = globSync('**/*.{ts,tsx}', { cwd: folder }).map((path) => ({
    path,
    code: readFileSync(join(folder, path), 'utf8'),
  }));
  const filesWith = (pattern: RegExp) =>
    sources
      .filter(({ code }) => pattern.test(code))
      .map(({ path }) => path)
      .sort();
  const importOf = (names: string) =>
    new RegExp(
      `import \\{[^}]*\\b(${names})\\b[^}]*\\} from '(react-native|@react-navigation)`,
    );

  test('every control is a Touchable, and so is guarded against double taps', () => {
    expect(
      filesWith(importOf('\\w*Pressable|Touchable\\w+|\\w*Button|Switch|Link')),
    ).toEqual(['components/Touchable.tsx']);
    expect(
      filesWith(
        /<\w*Text\b(=>|[^<>])*\bonPress=|\bon(Click|TouchEnd|PointerUp|ResponderRelease)\b/,
      ),
      // The end of a drag, which is no tap.
    ).toEqual(['components/media/useDrag.ts']);
  });

  test('whatever covers the screen is an Overlay', () => {
    expect(filesWith(importOf('Modal|FullWindowOverlay|Alert'))).toEqual([
      'components/Overlay.tsx',
      'components/Overlay.web.tsx',
    ]);
  });
});

describe('a second tap on a phone', () => {
  let now = 0;

  /** Offers the touch to the control's ancestors first, as React Native does. */
  async function tap(name: string, after: number, pageX = 100) {
    now += after;
    const event = { nativeEvent: { pageX, pageY: 100, timestamp: now } };
    const control = screen.getByRole('button', { name });
    for (let view = control.parent; view; view = view.parent)
      if (view.props.onStartShouldSetResponderCapture?.(event)) return;
    await fireEvent.press(control, event);
  }

  async function showControls() {
    const pressed: string[] = [];
    const note = (name: string) => () => pressed.push(name);
    await render(
      <InputRoot>
        <Button label="Remove" onPress={note('Remove')} />
        <IconButton repeats icon="plus" label="More" onPress={note('More')} />
        <ConfirmSheet
          visible
          title="Sure?"
          confirmLabel="Yes"
          onConfirm={note('Yes')}
          onClose={note('Close')}
        />
      </InputRoot>,
    );
    now += 10_000;
    return pressed;
  }

  test.each([120, 400])(
    'is turned away after %i ms, also from a sheet',
    async (gap) => {
      const pressed = await showControls();
      await tap('Remove', 0);
      await tap('Yes', gap, 120);
      await tap('Remove', 0);
      expect(pressed).toEqual(['Remove']);
    },
  );

  test('counts elsewhere, later, or on a control that repeats', async () => {
    const pressed = await showControls();
    await tap('Remove', 0);
    await tap('Yes', 120, 148);
    await tap('Yes', 600, 148);
    await tap('More', 120);
    await tap('More', 120);
    expect(pressed).toEqual(['Remove', 'Yes', 'Yes', 'More', 'More']);
  });
});

describe('VoiceOver', () => {
  test('hears each error and warning once, when it appears', async () => {
    const say = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();
    const form = (hasFailed: boolean) => (
      <>
        <TextField label="Title" error={hasFailed ? 'Too long.' : undefined} />
        <ErrorNotice error={hasFailed && 'Not saved.'} />
        {hasFailed && <OfflineBanner />}
      </>
    );
    await render(form(false));
    await screen.rerender(form(true));
    await screen.rerender(form(true));
    expect(say.mock.calls.map(([words]) => words)).toEqual([
      'Title: Too long.',
      'Not saved.',
      expect.stringMatching(/offline/i),
    ]);
  });

  test('can move a slider', async () => {
    const onChange = jest.fn();
    const props = { label: 'Time', share: 0.5, valueText: '0:05', onChange };
    await render(<View {...sliderProps(props)} />);
    const slider = screen.getByLabelText('Time');
    expect(slider).toHaveProp('accessibilityRole', 'adjustable');
    expect(slider).not.toHaveProp('role');
    await fireEvent(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(onChange.mock.calls).toEqual([[0.6]]);
  });
});
