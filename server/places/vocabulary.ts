const table = (rows: string[]): string[][] => rows.map(row => row.split(' '));

/** Each row is one word: the form that keys use, then its other spellings. */
const STREET_TYPES = table([
  'st street str sts streets',
  'road rd rds roads',
  'avenue ave av aves',
  'drive dr drv dve',
  'court ct crt',
  'place pl',
  'crescent cres cr cresc crs',
  'close cl',
  'lane ln',
  'way wy',
  'highway hwy',
  'freeway fwy',
  'motorway mwy',
  'parkway pkwy pwy',
  'parade pde',
  'terrace tce terr ter',
  'boulevard blvd bvd boulevarde',
  'circuit cct',
  'circle cir',
  'esplanade esp',
  'promenade prom',
  'grove gr gve',
  'square sq',
  'trail trl',
  'track trk',
  'alley aly',
  'arcade arc',
  'loop',
  'mall',
  'mews',
  'rise',
  'row',
  'walk',
]);

const DIRECTIONS = table([
  'north nth n',
  'south sth s',
  'east e',
  'west w',
  'upper upr',
  'lower lwr',
]);

// "St" is Saint or Street and "Pt" is Port or Point, so keys use the short form.
const PLACE_WORDS = table([
  'st saint',
  'pt port point',
  'mount mt',
  'mountain mtn',
  'fort ft',
  'creek ck crk',
  'heights hts hgts',
  'park pk',
  'beach bch',
  'island is isl',
  'junction jct jctn',
  'valley vly',
  'gardens gdns',
  'harbour harbor',
  'centre center ctr',
  'newyork nyc',
]);

/** "Fifth Ave" and "5th Ave" are one street. */
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'
    .split(' ')
    .map((word, at) => [String(at + 1), word]);

const KEY_FORMS = new Map(
  [...STREET_TYPES, ...DIRECTIONS, ...PLACE_WORDS, ...ORDINALS].flatMap(
    ([keyForm = '', ...others]) => others.map(other => [other, keyForm]),
  ),
);
const STREET_TYPE_SPELLINGS = new Set(STREET_TYPES.flat());
const DIRECTION_SPELLINGS = new Set(DIRECTIONS.flat());

/** The number after one of these is a unit's, a lot's or a mailbox's, and not the house's. */
export const UNIT_WORDS = new Set(
  'unit u apt apartment flat suite ste shop level lvl floor fl lot box bag rmb rsd rms rmd cmb pmb ms'.split(
    ' ',
  ),
);
/** They follow a city's name to mean its middle. */
export const CENTRE_WORDS = new Set(['city', 'cbd']);
export const CORNER_WORDS = new Set(['cnr', 'crn', 'corner', 'of', 'and']);

export function keyFormOf(spelling: string): string {
  return (
    KEY_FORMS.get(spelling) ?? spelling.replace(/^(\d+)(st|nd|rd|th)$/, '$1')
  );
}

export const isStreetType = (spelling: string): boolean =>
  STREET_TYPE_SPELLINGS.has(spelling);

export const isDirection = (spelling: string): boolean =>
  DIRECTION_SPELLINGS.has(spelling);

export const beginsStreetType = (typed: string): boolean =>
  STREET_TYPES.some(row => row.some(spelling => spelling.startsWith(typed)));
