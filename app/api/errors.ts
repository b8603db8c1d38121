import type { ErrorCode, FieldErrors } from '@pestwatch/contract';

/**
 * `unreachable`: no answer came, so a write may or may not have happened.
 * `refused`: the server answered no.
 * `superseded`: the session that made the call has ended, so its answer was dropped.
 */
export type FailureKind = 'unreachable' | 'refused' | 'superseded';

interface FailureDetails {
  message?: string;
  timedOut?: boolean;
  status?: number;
  code?: string;
  fields?: FieldErrors;
  body?: unknown;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly timedOut: boolean;
  readonly status: number | null;
  readonly code: string | null;
  readonly fields: FieldErrors;
  readonly body: unknown;
  /** How long the server asked the app to wait. */
  readonly retryAfterMs: number | undefined;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(details.message ?? kind);
    this.name = 'ApiError';
    this.kind = kind;
    this.timedOut = details.timedOut ?? false;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.fields = details.fields ?? {};
    this.body = details.body;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some(code => code === error.code);
}
