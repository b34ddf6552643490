import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { dataOption, hostOption, portOption } from './cli/options.ts';

// Whatever a command or ffmpeg writes is for this user only.
process.umask(0o077);

// Each command loads its own code, so that --help and a mistyped option answer at once.
const program = new Command('frontline')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText(
    'after',
    `
Settings come from the environment; docs/operations.md lists them all.
  DATABASE_URL              a PostgreSQL server in place of the embedded database
  SMTP_URL                  where mail goes, in place of files in DIR/mail
  PUBLIC_URL                the address that users reach
  FRONTLINE_OPERATOR_TOKEN  the operator's token, in place of DIR/operator-token`,
  );

program
  .command('serve')
  .description('serve the API and the browser client')
  .addOption(portOption)
  .addOption(hostOption)
  .addOption(dataOption)
  .action(async (options) => (await import('./cli/serve.ts')).serve(options));

program
  .command('demo')
  .description('serve a sample plant from memory, to this machine only')
  .addOption(portOption)
  .action(async (options) => (await import('./cli/serve.ts')).demo(options));

program
  .command('backup')
  .description(
    'write one archive of the database and the media; the server may be running',
  )
  .argument('[file]', 'the archive to write (default: frontline-TIME.tar)')
  .addOption(dataOption)
  .action(async (file, options) =>
    (await import('./cli/backup.ts')).backup(file, options),
  );

program
  .command('restore')
  .description(
    'load an archive into an empty data folder, or into DATABASE_URL',
  )
  .argument('<file>', 'the archive to read')
  .addOption(dataOption)
  .option(
    '--take-over',
    'this replaces the site that used the same store of photos and videos',
  )
  .action(async (file, options) =>
    (await import('./cli/restore.ts')).restore(file, options),
  );

program
  .command('take-over')
  .description(
    'make this installation the one that deletes from its store of photos and videos',
  )
  .addOption(dataOption)
  .action(async (options) =>
    (await import('./cli/takeOver.ts')).takeOver(options),
  );

try {
  await program.parseAsync();
} catch (error) {
  const { describeFailure } = await import('./cli/describeFailure.ts');
  console.error(describeFailure(error));
  process.exit(1);
}
