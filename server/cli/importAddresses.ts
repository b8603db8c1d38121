import { stat } from 'node:fs/promises';
import { OperatorError } from '../operatorError';
import { SKIP_REASONS } from '../places/import/checkRow';
import { importFile, type ImportReport } from '../places/import/importFile';
import { progressBar } from './progressBar';
import { withDatabase } from './withDatabase';

const rows = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'row' : 'rows'}`;

function printReport({ imported, skipped }: ImportReport): void {
  console.log(`Imported ${rows(imported)}.`);
  for (const [reason, { count, firstRow }] of skipped) {
    console.log(
      `Skipped ${rows(count)} with ${SKIP_REASONS[reason]}, first at row ${firstRow}.`,
    );
  }
}

export async function importAddresses(file: string): Promise<void> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new OperatorError(`There is no file ${file}.`);

  const bar = progressBar();
  const report = await withDatabase(async database => {
    bar.start(found.size, 0, { note: rows(0) });
    try {
      const done = await importFile(database, file, (bytesRead, imported) =>
        bar.update(bytesRead, { note: rows(imported) }),
      );
      bar.update(found.size, { note: rows(done.imported) });
      return done;
    } finally {
      bar.stop();
    }
  });

  printReport(report);
  if (report.imported === 0) {
    throw new OperatorError(`${file} has no address that can be used.`);
  }
}
