#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { codeOf } from '../db/faults';
import { OperatorError } from '../operatorError';

// Whatever a command writes may hold a client's address.
process.umask(0o077);

// Each command loads only the code that it needs.
program.name('pestwatch').description('The PestWatch server.').version(version);

program
  .command('serve')
  .description('migrate the database, then serve the API and the browser app')
  .action(async () => (await import('./serve')).serve());

program
  .command('create-editor')
  .description(
    "make an editor's account, reading the password from a prompt or standard input",
  )
  .argument('<email>')
  .option('--name <name>', "the editor's name", 'Editor')
  .action(async (email: string, { name }: { name: string }) =>
    (await import('./createEditor')).createEditor(email, name),
  );

program
  .command('set-plan')
  .description("set a business's plan, with no end date")
  .argument('<owner-email>')
  .argument('<plan>', 'pro or free')
  .action(async (email: string, plan: string) =>
    (await import('./setPlan')).setPlan(email, plan),
  );

program
  .command('import-addresses')
  .description('load an OpenAddresses CSV for street-level geocoding')
  .argument('<file>')
  .action(async (file: string) =>
    (await import('./importAddresses')).importAddresses(file),
  );

program
  .command('backup')
  .description(
    'copy the embedded database and the files into a new folder, also while serving',
  )
  .argument('<dir>')
  .action(async (folder: string) => (await import('./backup')).backup(folder));

program
  .command('restore')
  .description('copy a backup into an empty DATA_DIR')
  .argument('<dir>')
  .action(async (folder: string) =>
    (await import('./restore')).restore(folder),
  );

try {
  await program.parseAsync();
} catch (error) {
  // The system's and the database's errors have a code, and say enough without a stack.
  if (!(error instanceof OperatorError) && !codeOf(error)) throw error;
  console.error((error as Error).message);
  process.exit(1);
}
