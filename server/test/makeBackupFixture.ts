// Writes the fixture of today's backup format: `node server/test/makeBackupFixture.ts`.
// A released fixture is never written again. A new format gets a file of its own.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { folderMailbox } from '../../e2e/support/mailbox.ts';
import {
  runFrontline,
  startFrontline,
} from '../../e2e/support/serverProcess.ts';
import {
  FIXTURE,
  RECORDING,
  recordAnswers,
  useEveryFeature,
} from './backupSample.ts';

const dataDir = await mkdtemp(join(tmpdir(), 'frontline-fixture-'));
const server = await startFrontline(['serve', '--data', dataDir]);
try {
  const { admin, paths } = await useEveryFeature({
    ...server,
    mail: folderMailbox(dataDir),
  });
  const answers = await recordAnswers(server.url, admin.token, paths);
  await mkdir(dirname(FIXTURE), { recursive: true });
  const { code, output } = await runFrontline([
    'backup',
    FIXTURE,
    '--data',
    dataDir,
  ]);
  if (code !== 0) throw new Error(output);
  await writeFile(
    RECORDING,
    `${JSON.stringify({ email: admin.email, answers })}\n`,
  );
} finally {
  await server.stop();
  await rm(dataDir, { recursive: true });
}
