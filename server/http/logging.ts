import type { FastifyServerOptions } from 'fastify';
import { codeOf } from '../db/faults';

export interface LogSink {
  write(line: string): void;
}

/** An error's message may quote the values of a query or a mail's recipient, so only its kind and place are kept. */
function describeError(error: Error): {
  type: string;
  message: string;
  stack: string;
} {
  const frames = String(error.stack)
    .split('\n')
    .filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line));
  const bug =
    error instanceof TypeError ||
    error instanceof RangeError ||
    error instanceof ReferenceError;
  return {
    type: error.constructor.name,
    message: bug
      ? error.message.replace(/(['"]).*\1|[\d.]{3,}/g, '…')
      : codeOf(error) || codeOf(error.cause),
    stack: frames.join('\n'),
  };
}

/** Only warnings and faults are logged, and of a request only its method and route pattern. */
export const loggerOptions = (
  stream: LogSink,
): FastifyServerOptions['logger'] => ({
  level: 'warn',
  stream,
  serializers: {
    err: describeError,
    req: request => ({
      method: request.method,
      url: request.routeOptions?.url,
    }),
  },
  hooks: {
    // Given an error and no text, the logger would use the error's own message.
    logMethod(args, write) {
      const [first, text] = args as unknown[];
      const error =
        first instanceof Error
          ? first
          : (first as { err?: Error } | undefined)?.err;
      const quotesError =
        error !== undefined && (text === undefined || text === error.message);
      write.apply(this, quotesError ? [first as object, 'error'] : args);
    },
  },
});
