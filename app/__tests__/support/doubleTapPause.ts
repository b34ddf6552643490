import { DOUBLE_TAP_MS } from '../../src/constants/timing';
import * as waiting from '../../src/helpers/wait';

/** Keeps the pause after a press going, however slow the machine, until the result is called. */
export function holdDoubleTapPause() {
  const { wait } = waiting;
  let end!: () => void;
  const held = new Promise<void>((resolve) => (end = resolve));
  const spy = jest
    .spyOn(waiting, 'wait')
    .mockImplementation((ms, signal) =>
      ms === DOUBLE_TAP_MS ? held : wait(ms, signal),
    );
  return () => {
    spy.mockRestore();
    end();
  };
}
