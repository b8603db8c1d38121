const DAY_PARTS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
} as const;
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let format = dayFormats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { ...DAY_PARTS, timeZone });
    dayFormats.set(key, format);
  }
  return format;
}

/**
 * The `YYYY-MM-DD` that a wall calendar in the zone shows at that instant. An
 * old phone lacks newer zones, such as Europe/Kyiv, and then uses its own.
 */
export function dayIn(timeZone: string, instant: Date): string {
  const text = isTimeZone(timeZone)
    ? dayFormat(timeZone).format(instant)
    : instant.toLocaleDateString('en-US', DAY_PARTS);
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    dayFormat(name);
    return true;
  } catch {
    return false;
  }
}
