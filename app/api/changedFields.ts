/**
 * The fields of `edited` that differ from what the form opened with. Sending only
 * these keeps a save from undoing another device's change to the rest.
 * Fields in `together`, such as a latitude and longitude, are sent all or none.
 */
export function changedFields<Values extends object>(
  opened: NoInfer<Values>,
  edited: Values,
  together: (keyof Values)[] = [],
): Partial<Values> {
  const differs = (key: keyof Values): boolean =>
    JSON.stringify(opened[key]) !== JSON.stringify(edited[key]);
  const change: Partial<Values> = {};
  for (const key of Object.keys(edited) as (keyof Values)[]) {
    if (together.includes(key) ? together.some(differs) : differs(key))
      change[key] = edited[key];
  }
  return change;
}
