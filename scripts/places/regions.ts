import provinces from 'provinces';
import type { Region } from '../../server/places/gazetteerFiles';
import { spelledKeyOf, wordsOf } from '../../server/places/words';

/** GeoNames numbers these countries' states from 1. */
const NUMBERED_STATES: Record<string, string[]> = {
  AU: 'ACT NSW NT QLD SA TAS VIC WA'.split(' '),
  CA: 'AB BC MB NB NL - NS ON PE QC SK YT NT NU'.split(' '),
};

const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  AU: ['Aus', 'Aust'],
  US: ['USA', 'United States of America'],
  GB: ['UK', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  AE: ['UAE'],
};

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function stateOf(country: string, geoNamesCode: string): string {
  if (country === 'US') return geoNamesCode;
  return NUMBERED_STATES[country]?.[Number(geoNamesCode) - 1] ?? '';
}

export function regionOf(country: string, state: string): Region {
  const countryName = countryNames.of(country) ?? country;
  const stateNames = provinces
    .filter(entry => entry.country === country && entry.short === state)
    .map(entry => entry.name);
  const names = [
    state,
    ...stateNames,
    countryName,
    ...(OTHER_COUNTRY_NAMES[country] ?? []),
    // Other countries' codes clash with states: CA is California far more often than Canada.
    ...(['AU', 'US', 'GB', 'NZ'].includes(country) ? [country] : []),
  ];
  return {
    country,
    suffix:
      country === 'AU' && state
        ? ` ${state}`
        : ['', ...(state ? [state] : []), countryName].join(', '),
    names: names.filter(Boolean).map(name => spelledKeyOf(wordsOf(name))),
  };
}
