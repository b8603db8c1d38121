export const REQUIRED = ['LON', 'LAT', 'NUMBER', 'STREET'] as const;
export const COLUMNS = [...REQUIRED, 'CITY', 'REGION', 'POSTCODE'] as const;
export const MAX_ROW_BYTES = 64 * 1024;

export type AddressCells = Record<(typeof COLUMNS)[number], string>;

export interface FileRow {
  /** Counted as a spreadsheet does, from 1 and with the header. */
  rowNumber: number;
  /** The cells, or the reason why none can be trusted. */
  cells: AddressCells | 'cells' | 'feature';
}

// A NUL cannot be stored in PostgreSQL.
export const tidy = (cell = ''): string =>
  cell
    .normalize('NFKC')
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
    .trim();
