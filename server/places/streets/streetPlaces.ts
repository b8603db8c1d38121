import { LIMITS, type Place, type Point, withinKm } from '@pestwatch/contract';
import type { Db } from '../../db/database';
import type { StreetRow } from '../../db/schema/addresses';
import { suburbOf } from '../suburbOf';
import { nameKey, textOf, type Word } from '../words';
import { isSameHouse } from './houseNumber';
import { isImported, type StreetMatch } from './matchStreets';
import { housesAround, middleOfStreet } from './queries';
import { AGREEMENTS } from './streetArea';

/** `number` is set when the point is that of the typed house. */
type Spot = Point & { number: string | null };

const SAME_STREET_KM = 5;
const IMPORTED_HOUSE = 3;

/** The house; or else the one with the closest number; or else the middle of the street. */
async function spotOn(db: Db, match: StreetMatch): Promise<Spot> {
  const { street, name } = match;
  const { house } = name;
  const streetId = street.id;
  if (!house) {
    const [middle] = isImported(match)
      ? await middleOfStreet(db, { streetId })
      : [];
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
  match: StreetMatch,
  { lat, lng, ...spot }: Spot,
): Place {
  const { street, name, area } = match;
  // A map's house numbers name no street, so the nearest street may be the wrong one.
  const number = isImported(match) ? spot.number : null;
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
  const found = await Promise.all(
    matches.map(async match => {
      const spot = await spotOn(db, match);
      const trust = (isImported(match) ? 2 : 0) + (spot.number ? 1 : 0);
      return { match, spot, trust, key: nameKey(match.street.name) };
    }),
  );
  const rank = ({ area }: StreetMatch): number =>
    AGREEMENTS.indexOf(area.agreement);
  // One street may be stored many times: for each postcode and suburb, imported and in each region.
  // Only the best is offered: an imported house, then an imported street, then a number on the map.
  return found
    .filter(
      one =>
        !found.some(
          other =>
            other.trust > one.trust &&
            (other.trust === IMPORTED_HOUSE ||
              (other.key === one.key &&
                rank(other.match) <= rank(one.match))) &&
            withinKm(other.spot, one.spot, SAME_STREET_KM),
        ),
    )
    .map(({ match, spot }) => placeOn(text, words, match, spot));
}
