import { ERRORS } from '@pestwatch/contract';
import type { ErrorCode, ErrorReply, FieldErrors } from '@pestwatch/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ZodError } from 'zod';

interface Particulars {
  /** Replaces the code's own message. By default that is the fields' messages, if there are any. */
  message?: string;
  fields?: FieldErrors;
  /** Sent beside `error`. The route's reply schema must declare it. */
  extra?: object;
  retryAfterSeconds?: number;
}

const SUMMARISED_FIELDS = 3;
const REPORTED_FIELDS = 20;
const PATH_CHARS = 100;

const summarise = (fields: FieldErrors = {}): string =>
  [...new Set(Object.values(fields))].slice(0, SUMMARISED_FIELDS).join(' ');

/** Thrown anywhere under a route, it rolls the transaction back and becomes the reply. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly particulars: Particulars = {},
  ) {
    const [status, standard] = ERRORS[code];
    super(particulars.message || summarise(particulars.fields) || standard);
    this.status = status;
  }

  get body(): ErrorReply {
    const { fields, extra } = this.particulars;
    return {
      ...extra,
      error: { code: this.code, message: this.message, fields },
    };
  }
}

/** A refusal whose own message belongs beside one field. */
export const refusalOf = (field: string, code: ErrorCode): Refusal =>
  new Refusal(code, { fields: { [field]: ERRORS[code][1] } });

/** A 429 that names the limit, and says when to try again. */
export function overBudget(limit: string, waitMs: number): Refusal {
  const wait = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
  return new Refusal('too_many_tries', {
    message: `${limit} Try again in ${wait}.`,
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

/** A 422 with the first complaint about each field. */
export function invalidInput({ issues }: ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, REPORTED_FIELDS)) {
    const path = issue.path.join('.').slice(0, PATH_CHARS);
    if (!path) {
      const message =
        issue.code === 'invalid_type'
          ? 'Send the details as a JSON object.'
          : issue.message;
      return new Refusal('invalid', { message });
    }
    if (!fields.has(path)) fields.set(path, issue.message);
  }
  return new Refusal('invalid', { fields: Object.fromEntries(fields) });
}
