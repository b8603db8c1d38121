/** The connection to PostgreSQL could not be made, or broke. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super((cause instanceof Error && cause.message) || codeOf(cause), {
      cause,
    });
  }
}

/** The code of a Node, SQLite or PostgreSQL error. */
export const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

const hasCode =
  (codes: RegExp) =>
  (error: unknown): boolean =>
    codes.test(codeOf(error));

export const isDiskFull = hasCode(
  /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/,
);
export const isMissingParent = hasCode(
  /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/,
);
export const isDeadlock = hasCode(/^40P01$/);

// PostgreSQL's classes 08, 53 and 57 are a lost connection, exhausted resources and a shutdown.
const isOutageCode = hasCode(
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY).*|(08|53|57)\w{3}|25006)$/,
);

export const isOutage = (error: unknown): boolean =>
  error instanceof DatabaseUnavailable || isOutageCode(error);
