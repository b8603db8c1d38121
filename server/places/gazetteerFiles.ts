import { join } from 'node:path';
import { distPath } from '../paths';

/** A state or province where we know them, otherwise a whole country. */
export interface Region {
  country: string;
  /** What follows a locality's name in its label, such as " QLD" or ", France". */
  suffix: string;
  /** Every spelled key by which people name it or its country. */
  names: string[];
}

export const PLACES_DIR = distPath('places');

/** Flat files that load without parsing. Localities are numbered from the most populous down. */
export const GAZETTEER_FILES = {
  /** One line of `name<TAB>postcodes` for each locality. */
  names: join(PLACES_DIR, 'names.txt'),
  /** One row of `COLUMNS`, as 32-bit integers, for each locality. */
  numbers: join(PLACES_DIR, 'numbers.bin'),
  /** Sorted search keys, one a line. */
  keys: join(PLACES_DIR, 'keys.txt'),
  /** For each key, its locality's number times two, plus one for an alias. */
  keyTargets: join(PLACES_DIR, 'keyTargets.bin'),
  /** A KDBush index of the localities. */
  points: join(PLACES_DIR, 'points.bin'),
  regions: join(PLACES_DIR, 'regions.json'),
};

export const COLUMNS = {
  lat: 0,
  lng: 1,
  region: 2,
  population: 3,
  informal: 4,
  nameOffset: 5,
};
export const ROW_LENGTH = Object.keys(COLUMNS).length;
export const UNITS_PER_DEGREE = 1e5;

export const postcodeKey = (postcode: string): string => `#${postcode}`;
