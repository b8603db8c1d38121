import { distanceKm, type Place, type Point } from '@pestwatch/contract';

/** A place that an address may mean. */
export type NamedPlace = Pick<Place, 'label' | 'lat' | 'lng' | 'precision'>;

export interface FarFromAddress {
  place: string;
  km: number;
}

/** Generous, because a farm, a highway and a city each reach well beyond their own point. */
const FAR_KM = { address: 1, street: 10, suburb: 25 };

const wordsIn = (text: string): string[] =>
  text.toLowerCase().split(/[\s,.()-]+/);

/** The geocoder's matches, unless the best only completes or corrects what was typed. */
export function placesNamedIn(address: string, matches: Place[]): Place[] {
  const [best] = matches;
  const isSpelledOut =
    best && wordsIn(address).includes(wordsIn(best.suburb).pop() ?? '');
  return isSpelledOut ? matches : [];
}

/** How far a pin is from its address, when it is near none of the places that the address may mean. */
export function farFromAddress(
  pin: Point,
  places: NamedPlace[],
): FarFromAddress | null {
  const [best] = places;
  const isNearOne = places.some(
    place => distanceKm(pin, place) <= FAR_KM[place.precision],
  );
  return best && !isNearOne
    ? { place: best.label, km: Math.round(distanceKm(pin, best)) }
    : null;
}
