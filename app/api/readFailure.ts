import { ERRORS, errorReply } from '@pestwatch/contract';
import type { AxiosResponse } from 'axios';
import { ApiError } from './errors';

const LONGEST_REFUSAL_BYTES = 4096;

/** The refusal of a download arrives as bytes. Hermes has no TextDecoder. */
function jsonIn(bytes: ArrayBuffer): unknown {
  const escaped = Array.from(
    new Uint8Array(bytes).subarray(0, LONGEST_REFUSAL_BYTES),
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  try {
    return JSON.parse(decodeURIComponent(escaped.join('')));
  } catch {
    return undefined;
  }
}

/** What went wrong with a reply, or null when it is a success. */
export function readFailure(
  { status, data, headers }: AxiosResponse,
  binary: boolean,
): ApiError | null {
  if (status >= 200 && status < 300) {
    // A Wi-Fi sign-in page answers 200 to everything, and must not pass for a confirmed save.
    const isPage = typeof data === 'string' && data !== '';
    return isPage ? new ApiError('unreachable', { status }) : null;
  }

  const body: unknown = binary ? jsonIn(data) : data;
  const refusal = errorReply.safeParse(body);
  if (refusal.success) {
    const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
    return new ApiError('refused', {
      ...refusal.data.error,
      status,
      body,
      retryAfterMs,
    });
  }
  // Anything else came from a proxy on the way, of which only "too large" is final.
  return status === ERRORS.too_large[0]
    ? new ApiError('refused', {
        status,
        code: 'too_large',
        message: ERRORS.too_large[1],
      })
    : new ApiError('unreachable', { status });
}
