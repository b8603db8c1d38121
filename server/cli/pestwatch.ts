#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../package.json';
import { codeOf } from '../db/faults';
import { OperatorError } from '../operatorError';
import type { RegionOptions } from './regions';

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
  .command('add-region')
  .description("copy an area's streets, for the map and the address box")
  .argument('[place...]', 'a suburb, a town or coordinates')
  .requiredOption('--from <file-or-url>', 'a Protomaps basemap (.pmtiles)')
  .option('--km <km>', 'how far around the place (default: 20)')
  .option('--bbox <west,south,east,north>', 'an area, in place of a name')
  .action(async (place: string[], options: RegionOptions) =>
    (await import('./regions')).add(place.join(' '), options),
  );

program
  .command('list-regions')
  .description('list the areas that add-region has copied')
  .action(async () => (await import('./regions')).list());

program
  .command('remove-region')
  .description("remove a region's map and streets")
  .argument('<number-or-name...>')
  .action(async (words: string[]) =>
    (await import('./regions')).remove(words.join(' ')),
  );

program
  .command('import-addresses')
  .description(
    'load an OpenAddresses file (GeoJSON or CSV, gzipped or not) to find houses',
  )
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
  .description(
    'copy a backup into an empty DATA_DIR and, under DATABASE_URL, an empty PostgreSQL database',
  )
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
