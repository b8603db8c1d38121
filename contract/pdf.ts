/** How far into a file viewers look for the start of a PDF. */
export const PDF_HEAD_BYTES = 1024;

const END_MARK = [...'%%EOF'].map(char => char.charCodeAt(0));

const textAt = (bytes: Uint8Array, start: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + PDF_HEAD_BYTES));

/** Some programs write a byte order mark or blank lines first. */
export const startsAsPdf = (bytes: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?[\s\0]*%PDF/.test(textAt(bytes, 0));

function lastEndMark(bytes: Uint8Array): number {
  let matched = 0;
  let at = bytes.length - END_MARK.length;
  while (at >= 0 && matched < END_MARK.length) {
    if (bytes[at + matched] === END_MARK[matched]) matched++;
    else {
      at--;
      matched = 0;
    }
  }
  return at;
}

/**
 * A whole PDF ends with `%%EOF`, and perhaps padding. An edited or web-optimised one has that mark in its middle too,
 * so a mark that another object follows is not the end.
 */
export function endsAsPdf(bytes: Uint8Array): boolean {
  const at = lastEndMark(bytes);
  return at >= 0 && !/\s(\d+ \d+ obj|xref)/.test(textAt(bytes, at));
}
