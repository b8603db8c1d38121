import type { Point } from '@pestwatch/contract';
import { type HouseNumber, parseHouseNumber } from '../streets/houseNumber';
import type { AddressCells } from './addressRow';

export interface Address extends Point {
  house: HouseNumber;
  street: string;
  city: string;
  region: string;
  postcode: string;
}

export const SKIP_REASONS = {
  cells: 'more cells than the header has',
  feature: 'text that is not one GeoJSON feature',
  encoding: 'text that is not UTF-8 (save the file as CSV UTF-8)',
  point: 'no valid LON and LAT',
  street: 'no STREET',
  date: 'a NUMBER that a spreadsheet turned into a date',
  number: 'no house number in NUMBER',
  length: 'text too long for an address',
};
export type SkipReason = keyof typeof SKIP_REASONS;

const MAX_TEXT_CHARS = 200;
const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;
const DATE =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|^\d+([/.-])\d+\2\d+/i;

function degreesOf(cell: string, bound: number): number | null {
  const text = cell
    .replace(',', '.')
    .replace('−', '-')
    .replace(ACCOUNTING_NEGATIVE, '-$1$2');
  return DECIMAL.test(text) && Math.abs(Number(text)) <= bound
    ? Number(text)
    : null;
}

/** Undoes a spreadsheet's formatting of a whole number, such as "1,020" or "20.0". */
const unformatted = (cell: string): string =>
  cell
    .replace(/^(\d{1,3})[,.'’ ](\d{3})(?=$|[.,]0+$)/, '$1$2')
    .replace(/^(\d+)[.,]0+$/, '$1');

/** The row as an address, or the reason why it is not one. */
export function checkRow(cells: AddressCells): Address | SkipReason {
  const { STREET: street, CITY: city, REGION: region } = cells;
  const text = street + city + region + cells.POSTCODE + cells.NUMBER;
  if (text.includes('\uFFFD')) return 'encoding';
  if (text.length > MAX_TEXT_CHARS) return 'length';

  const lat = degreesOf(cells.LAT, 90);
  const lng = degreesOf(cells.LON, 180);
  // Sources write 0,0 for a house that they could not place.
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return 'point';
  if (!/[\p{L}\d]/u.test(street)) return 'street';
  if (DATE.test(cells.NUMBER)) return 'date';
  const house = parseHouseNumber(unformatted(cells.NUMBER));
  if (!house || /^lot\b/i.test(cells.NUMBER)) return 'number';

  const postcode = unformatted(cells.POSTCODE);
  return { lat, lng, house, street, city, region, postcode };
}
