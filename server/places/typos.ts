// A typo is one letter added, dropped or changed, or two neighbours swapped.

/** The keys that have one typo at this position. */
export function typosAt(key: string, at: number): string[] {
  const before = key.slice(0, at);
  return [
    before + key.slice(at + 1),
    before + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2),
    ...[...'abcdefghijklmnopqrstuvwxyz'].flatMap(letter => [
      before + letter + key.slice(at),
      before + letter + key.slice(at + 1),
    ]),
  ].filter(typo => typo !== key);
}

/** Whether at most `typos` typos turn one key into the other. */
export function isWithinTypos(a: string, b: string, typos: number): boolean {
  if (Math.abs(a.length - b.length) > typos) return false;
  if (a === b) return true;
  if (typos === 0) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const restMatches = (skipA: number, skipB: number): boolean =>
    isWithinTypos(a.slice(at + skipA), b.slice(at + skipB), typos - 1);
  return (
    restMatches(1, 1) ||
    restMatches(1, 0) ||
    restMatches(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && restMatches(2, 2))
  );
}
