import type { Database } from '../../db/database';
import { analyzeStreets } from '../streets/writeStreets';
import { AddressBatch } from './addressBatch';
import { checkRow, type SkipReason } from './checkRow';
import { readAddressFile } from './readAddressFile';

export interface ImportReport {
  imported: number;
  skipped: Map<SkipReason, { count: number; firstRow: number }>;
}

/** Bounds the memory, whatever the size of the file. */
const BATCH_HOUSES = 65_536;
const ROWS_PER_PROGRESS = 4096;

/** Loads an OpenAddresses file. An address that is already there keeps one row, at the file's point. */
export async function importFile(
  database: Database,
  path: string,
  onProgress?: (bytesRead: number, imported: number) => void,
): Promise<ImportReport> {
  const report: ImportReport = { imported: 0, skipped: new Map() };
  let batch = new AddressBatch();

  for await (const { rowNumber, cells, bytesRead } of readAddressFile(path)) {
    if (rowNumber % ROWS_PER_PROGRESS === 0)
      onProgress?.(bytesRead, report.imported);
    const address = typeof cells === 'string' ? cells : checkRow(cells);
    if (typeof address === 'string') {
      const skips = report.skipped.get(address) ?? {
        count: 0,
        firstRow: rowNumber,
      };
      skips.count++;
      report.skipped.set(address, skips);
      continue;
    }
    report.imported++;
    batch.add(address);
    if (batch.size >= BATCH_HOUSES) {
      await batch.write(database);
      batch = new AddressBatch();
    }
  }
  await batch.write(database);
  await analyzeStreets(database);
  return report;
}
