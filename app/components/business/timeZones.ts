import type { RawTimeZone } from '@vvo/tzdb';

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean);

/** The city that names a zone: "Broken Hill" for `Australia/Broken_Hill`. */
export const cityOf = (zone: string): string =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

function matches(zone: RawTimeZone, typed: string[]): boolean {
  const words = wordsOf(
    [
      zone.name,
      ...zone.group,
      ...zone.mainCities,
      zone.countryName,
      zone.alternativeName,
    ].join(' '),
  );
  // Australians write EST for AEST.
  return typed.every(
    start =>
      words.some(word => word.startsWith(start)) ||
      zone.abbreviation.toLowerCase().endsWith(start),
  );
}

/** The zones that typed text could mean, those of the phone's country first. Without text, only those. */
export function searchZones(
  zones: RawTimeZone[],
  text: string,
  deviceZone: string,
): RawTimeZone[] {
  const here = zones.find(
    zone => zone.name === deviceZone || zone.group.includes(deviceZone),
  );
  const isLocal = (zone: RawTimeZone): boolean =>
    zone.countryCode === here?.countryCode;
  const rank = (zone: RawTimeZone): number =>
    Number(isLocal(zone)) + Number(zone === here);
  const typed = wordsOf(text);
  return zones
    .filter(zone => (typed.length > 0 ? matches(zone, typed) : isLocal(zone)))
    .sort((a, b) => rank(b) - rank(a));
}
