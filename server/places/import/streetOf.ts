import type { StreetRow } from '../../db/schema/addresses';
import { gazetteer } from '../gazetteer';
import { stemOf } from '../streets/streetName';
import { streetIdOf } from '../streets/writeStreets';
import { keyOf, nameKey, titleCase, wordsOf } from '../words';
import type { Address } from './checkRow';

const POSTCODE_DIGITS: Record<string, number> = { AU: 4, NZ: 4, US: 5 };

/** Puts back the leading zeros that a spreadsheet drops. */
function postcodeOf(address: Address): string {
  const { postcode } = address;
  if (!/^\d{3,4}$/.test(postcode)) return postcode;
  const { country } = gazetteer().nearest(address).region;
  return postcode.padStart(POSTCODE_DIGITS[country] ?? 0, '0');
}

/** Tells apart streets of one name in towns of one name, or in a file that names no towns. */
export function districtOf(address: Address): string {
  return address.city || address.postcode
    ? `${Math.floor(address.lat)} ${Math.floor(address.lng)}`
    : gazetteer().nearest(address).name;
}

export function streetOf(address: Address, district: string): StreetRow {
  const words = wordsOf(address.street);
  const cityKey = nameKey(address.city);
  const postcode = postcodeOf(address);
  const identity = [keyOf(words), cityKey, postcode, district].join('|');
  return {
    id: streetIdOf(identity),
    stem: stemOf(words),
    name: titleCase(address.street),
    city: titleCase(address.city),
    cityKey,
    region: address.region,
    postcode,
    lat: address.lat,
    lng: address.lng,
    regionId: null,
    isNearCity: false,
  };
}
