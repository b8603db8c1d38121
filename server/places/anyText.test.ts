import { join } from 'node:path';
import { LIMITS, type Page, type Place } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rounds } from '../../e2e/support/rounds';
import { testServer } from '../testing/testServer';
import { importFile } from './import/importFile';
import { suburbOf } from './suburbOf';
import { arbitraryText } from './testing/arbitraryTexts';
import { COSTLY_TEXTS } from './testing/costlyTexts';
import { writeGeneratedAddresses } from './testing/generateAddresses';
import { isWithinTypos, typosAt } from './typos';

test('any text gets at most ten distinct places that can be saved', async () => {
  const server = await testServer();
  const resident = await server.resident();
  const path = join(server.services.settings.dataDir, 'generated.csv');
  await writeGeneratedAddresses(path, 2000);
  await importFile(server.services, path);

  await fc.assert(
    fc.asyncProperty(arbitraryText, async text => {
      const { status, body } = await resident.get<Page<Place>>(
        `/geocode?q=${encodeURIComponent(text)}`,
      );
      expect(status).toBe(200);
      const labels = new Set(body.items.map(place => place.label));
      expect(labels.size).toBe(body.items.length);
      expect(labels.size).toBeLessThanOrEqual(10);
      for (const { address } of body.items) {
        expect(address.length).toBeLessThanOrEqual(LIMITS.addressChars);
      }
      expect(suburbOf(text, { lat: -27.5, lng: 153 })).toMatch(/^\p{L}/u);
    }),
    {
      seed: 4,
      numRuns: rounds(300, 10_000),
      examples: COSTLY_TEXTS.map((text): [string] => [text]),
    },
  );
});

test('a key is one typo from exactly the keys that typosAt makes of it', () => {
  const key = fc.stringMatching(/^[abc]{1,5}$/);
  fc.assert(
    fc.property(key, key, (a, b) => {
      const typos = [...a, ''].flatMap((_, at) => typosAt(a, at));
      expect(isWithinTypos(a, b, 1)).toBe(a === b || typos.includes(b));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
