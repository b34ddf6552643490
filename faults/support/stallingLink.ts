import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

interface Line {
  ends: Socket[];
  isListener: boolean;
  isStalled: boolean;
}

/** The way to PostgreSQL, on which a connection can go silent: no bytes, no close and no reset. */
export async function stallingLink(databaseUrl: string) {
  const lines: Line[] = [];
  let stallAt: string | undefined;

  const link = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(new URL(databaseUrl).port), '127.0.0.1');
    const line = { ends: [near, far], isListener: false, isStalled: false };
    lines.push(line);
    near.on('data', (bytes) => {
      line.isListener ||= bytes.includes('listen ');
      if (stallAt && bytes.includes(stallAt)) {
        line.isStalled = true;
        stallAt = undefined;
      }
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.setNoDelay().on('error', () => {});
      from.on('data', (bytes) => line.isStalled || to.write(bytes));
      from.on('end', () => line.isStalled || to.end());
    }
  }).listen(0, '127.0.0.1');
  await once(link, 'listening');
  onTestFinished(() => {
    link.close();
    for (const end of lines.flatMap(({ ends }) => ends)) end.destroy();
  });

  const { port } = link.address() as AddressInfo;
  return {
    env: { DATABASE_URL: Object.assign(new URL(databaseUrl), { port }).href },
    /** Stalls the connection that next sends this text, which does not arrive. */
    stallAt: (text: string) => void (stallAt = text),
    /** Stalls the connections that have said LISTEN. Gives their number. */
    stallListeners() {
      const listeners = lines.filter(({ isListener }) => isListener);
      for (const line of listeners) line.isStalled = true;
      return listeners.length;
    },
  };
}
