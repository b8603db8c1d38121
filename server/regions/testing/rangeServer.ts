import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves one file by ranges on loopback. A test may change its fields while it runs. */
export async function startRangeServer(bytes: Buffer) {
  const server = createServer((request, reply) => {
    const [start = 0, wantedEnd = 0] = (
      request.headers.range?.match(/\d+/g) ?? []
    ).map(Number);
    if (source.intercept?.(reply, start)) return;
    const end = Math.min(wantedEnd, source.bytes.length - 1);
    source.requests++;
    source.bytesSent += end - start + 1;
    reply
      .writeHead(206, {
        etag: source.etag,
        'content-range': `bytes ${start}-${end}/${source.bytes.length}`,
      })
      .end(source.bytes.subarray(start, end + 1));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const source = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/map.pmtiles`,
    bytes,
    etag: '"1"',
    requests: 0,
    bytesSent: 0,
    /** Returns something truthy when it has answered the request itself. */
    intercept: null as
      ((reply: ServerResponse, start: number) => unknown) | null,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return source;
}
