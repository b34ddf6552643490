import { expect, test } from 'vitest';
import { availablePort, holdPort } from './network.ts';

test('a free port that was chosen is kept from other programs until it is released', async () => {
  const { port, release } = await holdPort(0, '127.0.0.1');
  await expect(availablePort(port)).rejects.toThrow('is in use');
  await release();
  expect(await availablePort(port)).toBe(port);
});
