import { LIMITS, type Place, type Point, withinKm } from '@pestwatch/contract';
import type { Db } from '../../db/database';
import type { StreetRow } from '../../db/schema/addresses';
import { suburbOf } from '../suburbOf';
import { textOf, type Word } from '../words';
import { isSameHouse } from './houseNumber';
import type { StreetMatch } from './matchStreets';
import { housesAround, middleOfStreet } from './queries';

type Spot = Point & { number: string | null };

const SAME_STREET_KM = 5;

/** The house; or else the one with the closest number; or else the middle of the street. */
async function spotOn(db: Db, { street, name }: StreetMatch): Promise<Spot> {
  const { house } = name;
  const streetId = street.id;
  if (!house) {
    const [middle] = await middleOfStreet(db, { streetId });
    return {
      lat: middle?.lat ?? street.lat,
      lng: middle?.lng ?? street.lng,
      number: null,
    };
  }
  const houses = await housesAround(db, {
    streetId,
    number: house.firstNumber,
  });
  const same =
    houses.find(({ number }) => number === house.number) ??
    houses.find(other => isSameHouse(house, other));
  const { lat, lng } = same ?? houses[0] ?? street;
  return { lat, lng, number: same?.number ?? null };
}

export const areaLabelOf = (
  street: Pick<StreetRow, 'city' | 'region' | 'postcode'>,
): string =>
  [street.city, street.region, street.postcode].filter(Boolean).join(' ');

function placeOn(
  text: string,
  words: Word[],
  { street, name, area }: StreetMatch,
  { lat, lng, number }: Spot,
): Place {
  const suburb = street.city || suburbOf(null, { lat, lng });
  const locality = areaLabelOf({ ...street, city: suburb });
  // A unit, a building's name or the other street of a corner stays as it was typed.
  const before = text.slice(0, words[name.start]!.offset).trimStart();
  const after = textOf(text, words, { start: name.end, end: area.start });
  return {
    label: `${number ? `${number.toUpperCase()} ` : ''}${street.name}, ${locality}`,
    address:
      `${before}${street.name}${after && ` ${after}`}, ${locality}`.slice(
        0,
        LIMITS.addressChars,
      ),
    suburb,
    lat,
    lng,
    precision: number ? 'address' : 'street',
  };
}

/** Finds the typed house on each street. */
export async function streetPlaces(
  db: Db,
  text: string,
  words: Word[],
  matches: StreetMatch[],
): Promise<Place[]> {
  const places = await Promise.all(
    matches.map(async match =>
      placeOn(text, words, match, await spotOn(db, match)),
    ),
  );
  const houses = places.filter(({ precision }) => precision === 'address');
  // A street is stored in parts, one for each postcode. Beside the house itself, the other parts are noise.
  return places.filter(
    place =>
      houses.includes(place) ||
      !houses.some(house => withinKm(house, place, SAME_STREET_KM)),
  );
}
