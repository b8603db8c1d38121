import { isTimeZone } from '@pestwatch/contract';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { searchZones } from './timeZones';

const found = (text: string) =>
  searchZones(zones, text, 'Australia/Brisbane').map(zone => zone.name);

test.each([
  ['Sydney', 'Australia/Sydney'],
  [' canberra ', 'Australia/Sydney'],
  ['australia/perth', 'Australia/Perth'],
  ['EST', 'Australia/Brisbane'],
  ['new york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Kiev', 'Europe/Kyiv'],
  ['', 'Australia/Brisbane'],
])('in Brisbane, "%s" first finds %s', (text, zone) => {
  expect(found(text)[0]).toBe(zone);
});

test('every zone on the list is one that the server takes', () => {
  expect(zones.filter(zone => !isTimeZone(zone.name))).toEqual([]);
});
