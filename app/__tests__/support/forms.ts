import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { Account } from '../../../e2e/support/organization.ts';
import { renderScreen } from './render';

/** Presses in the uppermost sheet, if one is open. */
export async function press(name: string | RegExp) {
  const button = await waitFor(() => {
    const sheet = screen.queryAllByTestId('overlay').at(-1);
    return (sheet ? within(sheet) : screen).getByRole('button', {
      name,
      disabled: false,
    });
  });
  await userEvent.press(button);
}

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export type Form = {
  name: string;
  /** The mutations that it sends, by the file that calls them. */
  sends: Record<string, string[]>;
  address: RegExp;
  submit?: string;
  /** Puts a value into the field that the tests are about. */
  write: (value: any) => Promise<unknown>;
};

export const typeInto = (label: string) => (value: unknown) =>
  fill(label, String(value));

export async function showAndPress(
  Screen: Parameters<typeof renderScreen>[0],
  as: Account,
  button: string | RegExp,
) {
  await renderScreen(Screen, { as });
  await press(button);
}

export const listOf = async ({ api }: Pick<Account, 'api'>, url: string) =>
  (await api.get(url)).items as any[];
