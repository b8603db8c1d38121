import { startsAsPdf } from '@pestwatch/contract';
import type { AcceptedMime } from './types';

const SIGNATURE_BYTES = 32;

const SIGNATURES: [AcceptedMime, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/heic', /^[^]{4}ftyp(hei[cx]|mif1)/],
];

/** A picker's name and type can be wrong, so the first bytes decide. */
export function mimeOf(head: Uint8Array): AcceptedMime | null {
  if (startsAsPdf(head)) return 'application/pdf';
  const text = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0] ?? null;
}
