import { writeFileSync } from 'node:fs';
import KDBush from 'kdbush';
import {
  COLUMNS,
  GAZETTEER_FILES,
  postcodeKey,
  type Region,
  ROW_LENGTH,
  UNITS_PER_DEGREE,
} from '../../server/places/gazetteerFiles';
import { isDirection } from '../../server/places/vocabulary';
import {
  keyOf,
  nameKey,
  spelledKeyOf,
  type Word,
  wordsOf,
} from '../../server/places/words';
import { regionOf } from './regions';
import type { SourceLocality } from './sourceLocality';

/** People say both "East Bendigo" and "Bendigo East". */
function otherOrders(words: Word[]): Word[][] {
  const [first, ...afterFirst] = words;
  const last = afterFirst.at(-1);
  if (!first || !last) return [];
  return [
    ...(isDirection(first.spelling) ? [[...afterFirst, first]] : []),
    ...(isDirection(last.spelling) ? [[last, ...words.slice(0, -1)]] : []),
  ];
}

/** Each key that finds the locality, and whether it is only an alias. */
function keysOf(locality: SourceLocality): Map<string, boolean> {
  const words = wordsOf(locality.name);
  const aliases = [
    ...locality.aliases.filter(name => name !== locality.name).map(nameKey),
    ...otherOrders(words).map(keyOf),
  ];
  const names = [
    keyOf(words),
    spelledKeyOf(words),
    ...locality.postcodes.map(postcodeKey),
  ];
  return new Map([
    ...aliases.map(key => [key, true] as const),
    ...names.map(key => [key, false] as const),
  ]);
}

function writeKeys(localities: SourceLocality[]): void {
  const entries = localities
    .flatMap((locality, id) =>
      [...keysOf(locality)].map(([key, alias]) => ({
        key,
        target: id * 2 + Number(alias),
      })),
    )
    .filter(({ key }) => key)
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  writeFileSync(GAZETTEER_FILES.keys, entries.map(({ key }) => key).join('\n'));
  writeFileSync(
    GAZETTEER_FILES.keyTargets,
    Int32Array.from(entries, ({ target }) => target),
  );
}

function writeRows(localities: SourceLocality[]): void {
  const regions: Region[] = [];
  const regionNumbers = new Map<string, number>();
  const numbers = new Int32Array(localities.length * ROW_LENGTH);
  let nameOffset = 0;
  const lines = localities.map((locality, id) => {
    const { country, state } = locality;
    if (!regionNumbers.has(country + state)) {
      regionNumbers.set(country + state, regions.length);
      regions.push(regionOf(country, state));
    }
    const row = numbers.subarray(id * ROW_LENGTH);
    row[COLUMNS.lat] = Math.round(locality.lat * UNITS_PER_DEGREE);
    row[COLUMNS.lng] = Math.round(locality.lng * UNITS_PER_DEGREE);
    row[COLUMNS.region] = regionNumbers.get(country + state)!;
    row[COLUMNS.population] = locality.population;
    row[COLUMNS.informal] = Number(locality.informal);
    row[COLUMNS.nameOffset] = nameOffset;
    const line = `${locality.name}\t${[...new Set(locality.postcodes)].join(' ')}\n`;
    nameOffset += Buffer.byteLength(line);
    return line;
  });
  writeFileSync(GAZETTEER_FILES.names, lines.join(''));
  writeFileSync(GAZETTEER_FILES.numbers, numbers);
  writeFileSync(GAZETTEER_FILES.regions, JSON.stringify(regions));
}

function writePoints(localities: SourceLocality[]): void {
  const index = new KDBush(localities.length, 16, Float32Array);
  for (const { lat, lng } of localities) index.add(lng, lat);
  writeFileSync(GAZETTEER_FILES.points, new Uint8Array(index.finish().data));
}

export function writeGazetteer(unordered: SourceLocality[]): void {
  const localities = unordered.toSorted(
    (a, b) =>
      b.population - a.population || Number(a.informal) - Number(b.informal),
  );
  writeKeys(localities);
  writeRows(localities);
  writePoints(localities);
}
