import { pipeline, type Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { OperatorError } from '../../operatorError';
import {
  type AddressCells,
  COLUMNS,
  type FileRow,
  MAX_ROW_BYTES,
  REQUIRED,
  tidy,
} from './addressRow';

interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 20;
const HEADER_ALIASES: Record<string, string> = {
  LONGITUDE: 'LON',
  LNG: 'LON',
  LATITUDE: 'LAT',
};

const columnName = (cell: string): string => {
  const name = tidy(cell).toUpperCase();
  return HEADER_ALIASES[name] ?? name;
};

function openRows(input: Readable, delimiter: string, to?: number) {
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
  return pipeline(input, rows, () => {});
}

/** A spreadsheet may have used another separator, and put a title above the header. */
async function findHeader(path: string, open: () => Readable): Promise<Header> {
  let missing: readonly string[] = REQUIRED;
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    try {
      for await (const row of openRows(
        open(),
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
    `${path} is neither GeoJSON with one feature a line nor an OpenAddresses CSV: its header lacks ${missing.join(', ')}.`,
  );
}

/** Streams the rows below the header, leaving out empty ones. */
export async function* readCsv(
  path: string,
  open: () => Readable,
): AsyncGenerator<FileRow> {
  const header = await findHeader(path, open);
  const positions = COLUMNS.map(name => header.names.indexOf(name));
  const rows = openRows(open(), header.delimiter);
  let rowNumber = 0;
  try {
    for await (const row of rows as AsyncIterable<string[]>) {
      const lastFilled = row.findLastIndex(cell => cell.trim() !== '');
      if (++rowNumber <= header.rowNumber || lastFilled < 0) continue;
      const cells = {} as AddressCells;
      COLUMNS.forEach((name, at) => (cells[name] = tidy(row[positions[at]!])));
      yield {
        rowNumber,
        cells: lastFilled < header.names.length ? cells : 'cells',
      };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `${path}: row ${rows.info.records + 1} opens a quote that is not closed, or is longer than ${MAX_ROW_BYTES / 1024} KiB. Mend it and import the file again.`,
    );
  }
}
