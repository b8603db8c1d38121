import type { Reply } from './client';

/** A reply in a word: its error code, or `ok`. */
export const outcome = (reply: Reply): string => reply.error?.code ?? 'ok';

/** How many of the replies had each outcome. */
export async function tally(
  replies: Promise<Reply>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const word of (await Promise.all(replies)).map(outcome))
    counts[word] = (counts[word] ?? 0) + 1;
  return counts;
}

export const times = <Item>(
  length: number,
  make: (index: number) => Item,
): Item[] => Array.from({ length }, (_, index) => make(index));
