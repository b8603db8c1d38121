import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Point } from '@pestwatch/contract';
import { gazetteer, type Locality } from '../gazetteer';

export interface GeneratedAddress extends Point {
  number: number;
  street: string;
  suburb: string;
  state: string;
  postcode: string;
}

const HOUSES_PER_STREET = 25;
const SUBURB_COUNT = 2000;
const COMMON_NAMES = 'High Main Church Station Park George King Railway'.split(
  ' ',
);
const SYLLABLES =
  'bar kel mor win dal ton ash len cor fen gil har jam nor pel ros tam wel yar bro'.split(
    ' ',
  );
const TYPES = ['Street', 'Road', 'Avenue', 'Court', 'Drive'];
/** A prime, so that stepping by it visits every row once, in no useful order. */
const SHUFFLE_STEP = 15_485_863;

let suburbs: Locality[] | undefined;

export function madeUpName(seed: number, syllables = 4): string {
  const name = [...seed.toString(SYLLABLES.length).padStart(syllables, '0')]
    .slice(-syllables)
    .map(digit => SYLLABLES[parseInt(digit, SYLLABLES.length)])
    .join('');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function streetName(turn: number, suburbIndex: number): string {
  const type = TYPES[(turn + suburbIndex) % TYPES.length]!;
  const name = COMMON_NAMES[turn] ?? madeUpName(turn * 997 + suburbIndex, 3);
  return `${name} ${type}`;
}

/** A made-up house in a real suburb. Every suburb has the same few common street names, as real ones do. */
export function generatedAddress(index: number): GeneratedAddress {
  suburbs ??= gazetteer()
    .within([112, -44, 154, -11], SUBURB_COUNT)
    .filter(({ postcodes }) => postcodes.length > 0);
  const streetIndex = Math.floor(index / HOUSES_PER_STREET);
  const suburbIndex = streetIndex % suburbs.length;
  const turn = Math.floor(streetIndex / suburbs.length);
  const { name, region, postcodes, lat, lng } = suburbs[suburbIndex]!;
  const number = (index % HOUSES_PER_STREET) + 1;
  return {
    number,
    street: streetName(turn, suburbIndex),
    suburb: name,
    state: region.suffix.trim(),
    postcode: postcodes[0]!,
    lat: Number((lat + turn * 0.0005).toFixed(7)),
    lng: Number((lng + number * 0.0002).toFixed(7)),
  };
}

/** Writes the first `count` generated addresses, shuffled, as an OpenAddresses CSV. */
export function writeGeneratedAddresses(
  path: string,
  count: number,
): Promise<void> {
  function* lines(): Generator<string> {
    yield 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n';
    for (let row = 0; row < count; row++) {
      const { lng, lat, number, street, suburb, state, postcode } =
        generatedAddress((row * SHUFFLE_STEP) % count);
      yield `${lng},${lat},${number},${street},,${suburb},,${state},${postcode},${row},\n`.toUpperCase();
    }
  }
  return pipeline(lines, createWriteStream(path));
}
