import { existsSync } from 'node:fs';
import {
  access,
  chmod,
  constants,
  mkdir,
  readdir,
  stat,
} from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './operatorError';

export const databaseFile = (dataDir: string): string =>
  join(dataDir, 'pestwatch.db');

export const filesFolder = (dataDir: string): string => join(dataDir, 'files');

export function requireDatabaseIn(dataDir: string): void {
  if (!existsSync(databaseFile(dataDir)))
    throw new OperatorError(
      `There is no database in ${dataDir}. Set DATA_DIR to the server's folder.`,
    );
}

/** A freshly mounted volume counts as empty. */
const isEmptyFolder = async (folder: string): Promise<boolean> =>
  (await readdir(folder)).every(name => name === 'lost+found');

/**
 * Makes the folder if need be, and closes a new or empty one to all but its owner.
 * One that is in use keeps its mode, as it may be shared. What we write there is private by the umask.
 */
export async function preparePrivateFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
    const ours = (await stat(folder)).uid === process.getuid?.();
    if (ours && (await isEmptyFolder(folder))) await chmod(folder, 0o700);
  } catch (error) {
    throw new OperatorError(
      `Cannot use the folder ${folder}: ${(error as Error).message}.`,
    );
  }
}

export async function prepareEmptyFolder(
  folder: string,
  advice: string,
): Promise<void> {
  await preparePrivateFolder(folder);
  if (!(await isEmptyFolder(folder)))
    throw new OperatorError(`${folder} is not empty. ${advice}`);
}
