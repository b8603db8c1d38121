/** Node and browsers have these, so no test notices that Hermes or React Native does not. */
const MISSING = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(/,
  /\bPromise\.(withResolvers|try)\(/,
  /\bArray\.fromAsync\(/,
  /\.(union|intersection|difference|isSubsetOf)\(new Set/,
  /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|toArray)\(/,
  /\bIntl\.(?!DateTimeFormat|NumberFormat|Collator)\w+/,
  /\.formatToParts\(/,
  /\bAbortSignal\.(any|timeout|abort)\(|\.throwIfAborted\(/,
  /\bURL\.(canParse|parse)\(/,
  /\bcrypto\.(randomUUID|subtle)\b/,
  /\bstructuredClone\(|\b(new|instanceof) (TextDecoder|DOMException)\b/,
  /\b(localStorage|indexedDB)\.\w/,
  /\bdocument\.(body|createElement|addEventListener)\b|\bwindow\.(location|addEventListener)\b/,
];

export function missingOnPhones(source: string): string[] {
  return MISSING.flatMap(pattern => pattern.exec(source)?.[0] ?? []);
}
