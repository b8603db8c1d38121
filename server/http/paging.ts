import { uuid } from '@pestwatch/contract';
import type { Page, PageQuery } from '@pestwatch/contract';
import { z } from 'zod';
import { Refusal } from './refusal';

type SortKey = readonly (string | number | null)[];

/** The key of a list that is ordered by an instant, then by id. */
export const creationKey = z.tuple([z.iso.datetime(), uuid]);

/** The sort key of the last row of the page before, checked like any other input. */
export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', {
      fields: {
        cursor:
          'This cursor did not come from this list. Start from the first page.',
      },
    });
  }
}

/** Makes a page of rows that were fetched with `limit + 1`. The extra row shows that there are more. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => SortKey,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** Pages a short list that was read whole. */
export function pageWithin<Item>(
  all: Item[],
  { limit, cursor }: PageQuery,
): Page<Item> {
  const [start] = readCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  return toPage(all.slice(start), limit, () => [start + limit]);
}
