import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { OperatorError } from '../../operatorError';

const REQUIRED = ['LON', 'LAT', 'NUMBER', 'STREET'] as const;
const COLUMNS = [...REQUIRED, 'CITY', 'REGION', 'POSTCODE'] as const;

export type AddressCells = Record<(typeof COLUMNS)[number], string>;

export interface FileRow {
  /** Counted as a spreadsheet does, from 1 and with the header. */
  rowNumber: number;
  /** Null when the row has more cells than the header, so that none can be trusted. */
  cells: AddressCells | null;
  bytesRead: number;
}

interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 20;
const MAX_ROW_BYTES = 64 * 1024;
const HEADER_ALIASES: Record<string, string> = {
  LONGITUDE: 'LON',
  LNG: 'LON',
  LATITUDE: 'LAT',
};

// A NUL cannot be stored in PostgreSQL.
const tidy = (cell = ''): string =>
  cell
    .normalize('NFKC')
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
    .trim();

const columnName = (cell: string): string => {
  const name = tidy(cell).toUpperCase();
  return HEADER_ALIASES[name] ?? name;
};

function openRows(path: string, delimiter: string, to?: number) {
  const rows = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    to,
  });
  // An error of either stream reaches whoever reads the rows.
  return pipeline(createReadStream(path), rows, () => {});
}

/** A spreadsheet may have used another separator, and put a title above the header. */
async function findHeader(path: string): Promise<Header> {
  let missing: readonly string[] = REQUIRED;
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    try {
      for await (const row of openRows(
        path,
        delimiter,
        MAX_ROWS_ABOVE_HEADER,
      )) {
        const names = (row as string[]).map(columnName);
        rowNumber++;
        const absent = REQUIRED.filter(name => !names.includes(name));
        if (absent.length === 0) return { delimiter, rowNumber, names };
        if (absent.length < missing.length) missing = absent;
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
    }
  }
  throw new OperatorError(
    `${path} is not an OpenAddresses CSV: its header lacks ${missing.join(', ')}. A compressed or GeoJSON file has to be turned into CSV first.`,
  );
}

/** Streams the rows below the header, leaving out empty ones. */
export async function* readAddressFile(path: string): AsyncGenerator<FileRow> {
  const header = await findHeader(path);
  const positions = COLUMNS.map(name => header.names.indexOf(name));
  const rows = openRows(path, header.delimiter);
  let rowNumber = 0;
  try {
    for await (const row of rows as AsyncIterable<string[]>) {
      const lastFilled = row.findLastIndex(cell => cell.trim() !== '');
      if (++rowNumber <= header.rowNumber || lastFilled < 0) continue;
      const cells = {} as AddressCells;
      COLUMNS.forEach((name, at) => (cells[name] = tidy(row[positions[at]!])));
      yield {
        rowNumber,
        cells: lastFilled < header.names.length ? cells : null,
        bytesRead: rows.info.bytes,
      };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `${path}: row ${rows.info.records + 1} opens a quote that is not closed, or is longer than ${MAX_ROW_BYTES / 1024} KiB. Mend it and import the file again.`,
    );
  }
}
