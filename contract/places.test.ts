import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from './places';

test.each([
  '-27.4698, 153.025',
  ' (−27.4698,153.025) ',
  '-27.4698 153.025',
  '-27,4698; 153,0250',
  '153.025, -27.4698',
  '27.4698° S, 153.025° E',
  '27°28\'11.28"S 153°01\'30.0"E',
  '27°28′11.28″ S  153°1′30″ E',
  'geo:-27.4698,153.025?z=17',
  'https://maps.example/maps/@-27.4698,153.025,17z',
  'https://maps.example/place/@-27.1,153.9,17z/data=!3d-27.4698!4d153.025',
  'https://maps.example/?ll=-27.4698%2C153.025&q=Pin',
])('"%s" reads as coordinates', text => {
  const point = parseCoordinates(text);
  expect(point?.lat).toBeCloseTo(-27.4698, 6);
  expect(point?.lng).toBeCloseTo(153.025, 6);
});

test.each([
  '',
  '10, 24',
  '12 Smith St',
  '-27.4698',
  '-27,4698',
  '95.1, 153.2',
  '10.5, 181',
])('"%s" does not', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates read back, zero included', () => {
  const degrees = (bound: number) =>
    fc.integer({ min: -bound * 1e5, max: bound * 1e5 }).map(n => n / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), point => {
      expect(parseCoordinates(formatCoordinates(point))).toEqual({ ...point });
    }),
    { seed: 1, examples: [[{ lat: 0, lng: 0 }]] },
  );
});
