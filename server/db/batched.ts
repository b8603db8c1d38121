import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 16;

/**
 * Serves the calls of one turn of the event loop with one call of `run`, which gives a result for each item.
 * When a batch fails, each of its items is tried alone, so that nobody gets another's error.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let open: { items: Item[]; results: Promise<Result[]> } | undefined;

  function openBatch(): NonNullable<typeof open> {
    const items: Item[] = [];
    const results = setImmediate().then(() => {
      if (open?.items === items) open = undefined;
      return run(items);
    });
    return { items, results };
  }

  return async item => {
    if (!open || open.items.length === MAX_BATCH) open = openBatch();
    const { items, results } = open;
    const index = items.push(item) - 1;
    try {
      return (await results)[index] as Result;
    } catch (error) {
      if (items.length === 1) throw error;
      return (await run([item]))[0] as Result;
    }
  };
}
