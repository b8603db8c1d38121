import { access, chmod, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './operatorError';

export const databaseFile = (dataDir: string): string =>
  join(dataDir, 'pestwatch.db');

/** Makes the folder if need be, and closes it to everyone but its owner. */
export async function preparePrivateFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await chmod(folder, 0o700);
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot use the folder ${folder}: ${(error as Error).message}.`,
    );
  }
}
