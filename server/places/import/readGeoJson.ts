import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { type AddressCells, type FileRow, tidy } from './addressRow';

const cell = z.union([z.string(), z.number()]).nullish();
const feature = z.object({
  properties: z.object({
    number: cell,
    street: cell,
    city: cell,
    region: cell,
    postcode: cell,
  }),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullish(),
});

/** Null for a line that is not one GeoJSON feature. */
export function cellsOfFeature(line: string): AddressCells | null {
  try {
    const { properties, geometry } = feature.parse(JSON.parse(line.trim()));
    const text = (value: unknown): string => tidy(String(value ?? ''));
    return {
      LON: text(geometry?.coordinates[0]),
      LAT: text(geometry?.coordinates[1]),
      NUMBER: text(properties.number),
      STREET: text(properties.street),
      CITY: text(properties.city),
      REGION: text(properties.region),
      POSTCODE: text(properties.postcode),
    };
  } catch {
    return null;
  }
}

/** Streams a file with one feature a line, leaving out empty lines. */
export async function* readGeoJson(input: Readable): AsyncGenerator<FileRow> {
  let rowNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    rowNumber++;
    if (line.trim() === '') continue;
    yield { rowNumber, cells: cellsOfFeature(line) ?? 'feature' };
  }
}
