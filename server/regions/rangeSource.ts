import { stat } from 'node:fs/promises';
import pRetry, { AbortError } from 'p-retry';
import { OperatorError } from '../operatorError';
import { readRange } from '../tiles/fileRange';

/** A file or a URL that is read a range of bytes at a time. */
export interface RangeSource {
  /** For messages. It leaves out a URL's query, which may hold a key. */
  name: string;
  size: number;
  /** Differs when the file has been replaced. */
  version: string;
  /** Throws if the source has changed since it was opened. */
  read: (offset: number, length: number) => Promise<ArrayBuffer>;
}

type Range = Pick<RangeSource, 'size' | 'version'> & { data: ArrayBuffer };

export const RETRIES = { retries: 5, minTimeout: 500 };
const REQUEST_TIMEOUT_MS = 120_000;

const isWorthRetrying = (status: number): boolean =>
  status >= 500 || status === 408 || status === 429;

async function readFile(
  path: string,
  offset: number,
  length: number,
): Promise<Range> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new OperatorError(`There is no file ${path}.`);
  const data = await readRange(path, offset, length);
  return { data, size: file.size, version: `${file.size} ${file.mtimeMs}` };
}

async function fetchOnce(
  url: URL,
  name: string,
  offset: number,
  length: number,
): Promise<Range> {
  const reply = await fetch(url, {
    headers: { range: `bytes=${offset}-${offset + length - 1}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const { status, headers } = reply;
  const [, first, last, size = 0] =
    /^bytes (\d+)-(\d+)\/(\d+)$/
      .exec(headers.get('content-range') ?? '')
      ?.map(Number) ?? [];
  const wantedEnd = Math.min(offset + length, size);

  if (status === 206 && first === offset && last === wantedEnd - 1) {
    const data = await reply.arrayBuffer();
    if (data.byteLength !== wantedEnd - offset) throw new Error('cut off');
    const tag = headers.get('etag') ?? headers.get('last-modified');
    return { data, size, version: `${size} ${tag}` };
  }
  // The body may be the whole planet.
  await reply.body?.cancel();
  // The range lies past the end of the file, so the file is empty or has shrunk.
  if (status === 416) return { data: new ArrayBuffer(0), size: 0, version: '' };
  if (isWorthRetrying(status)) throw new Error(`HTTP ${status}`);
  throw new AbortError(
    new OperatorError(
      reply.ok
        ? `${name} does not serve byte ranges. Download the file, and give its path to --from.`
        : `${name} answered HTTP ${status}. Check the address.`,
    ),
  );
}

function urlReader(
  url: URL,
  name: string,
  retries: typeof RETRIES,
): (offset: number, length: number) => Promise<Range> {
  return (offset, length) =>
    pRetry(
      () =>
        fetchOnce(url, name, offset, length).catch((error: Error) => {
          // p-retry gives up on most TypeErrors, and fetch throws one for a dropped connection.
          throw error instanceof TypeError
            ? new Error(((error.cause ?? error) as Error).message)
            : error;
        }),
      retries,
    ).catch((error: Error) => {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(
        `${name} cannot be read (${error.message}). Run the command again to resume.`,
      );
    });
}

export async function openRangeSource(
  from: string,
  retries = RETRIES,
): Promise<RangeSource> {
  const url = /^https?:/i.test(from) && URL.parse(from);
  if (url && (url.username || url.password)) {
    throw new OperatorError('--from cannot hold a user name or password.');
  }
  const name = url ? url.origin + url.pathname : from;
  const readAt = url
    ? urlReader(url, name, retries)
    : (offset: number, length: number) => readFile(from, offset, length);
  const { size, version } = await readAt(0, 1);
  return {
    name,
    size,
    version,
    async read(offset, length) {
      const range = await readAt(offset, length);
      if (range.version === version) return range.data;
      throw new OperatorError(
        `${name} changed while it was being read. Run the command again.`,
      );
    },
  };
}
