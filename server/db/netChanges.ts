/**
 * Adds up the changes to each counter and drops those that cancel out.
 * They come sorted by key: transactions that lock their counters in one order cannot deadlock.
 */
export function netChanges<
  Amount extends string,
  Row extends Record<Amount, number>,
>(rows: Row[], keyOf: (row: Row) => string, amounts: Amount[]): Row[] {
  const byKey = new Map<string, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    const sum: Record<Amount, number> | undefined = byKey.get(key);
    if (sum) for (const amount of amounts) sum[amount] += row[amount];
    else byKey.set(key, { ...row });
  }
  return [...byKey]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([, row]) => row)
    .filter(row => amounts.some(amount => row[amount] !== 0));
}
