#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { OperatorError } from '../operatorError';

// Whatever a command writes may hold a client's address.
process.umask(0o077);

// Each command loads only the code that it needs.
program
  .name('pestwatch')
  .description('The PestWatch server.')
  .version(version)
  .showHelpAfterError();

program
  .command('serve')
  .description('migrate the database, then serve the API and the browser app')
  .action(async () => (await import('./serve')).serve());

program
  .command('import-addresses')
  .description('load an OpenAddresses CSV for street-level geocoding')
  .argument('<file>')
  .action(async (file: string) =>
    (await import('./importAddresses')).importAddresses(file),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
