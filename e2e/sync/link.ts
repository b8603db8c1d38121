import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { TestServer } from '../../server/testing/createTestServer';

/** Lets every promise chain that needs no I/O run to its end. */
export const tick = () => new Promise(done => setImmediate(done));

/** A request on its way. The test decides whether it arrives, and whether its reply does. */
export interface Flight {
  /** Such as `PUT /jobs/1`. */
  route: string;
  /** Runs the real route. Gives its status and body. */
  arrive(): Promise<{ status: number; data: unknown }>;
  reply(): Promise<void>;
  lose(): Promise<void>;
  progress(fraction: number): void;
}

async function inject(
  { app }: TestServer,
  { url = '', method = '', data, headers, params }: InternalAxiosRequestConfig,
) {
  const encoded = new Response(data);
  const type =
    data instanceof FormData
      ? encoded.headers.get('content-type')
      : data && 'application/json';
  const reply = await app.inject({
    method: method as 'put',
    url: new URL(url).pathname,
    query: params,
    headers: {
      authorization: String(headers.Authorization),
      ...(type && { 'content-type': type }),
    },
    payload: Buffer.from(await encoded.arrayBuffer()),
  });
  return { status: reply.statusCode, data: reply.body && reply.json() };
}

/** The network between one phone and the server, as an axios adapter. */
export class Link {
  flight: Flight | null = null;
  readonly routes: string[] = [];

  constructor(private readonly server: TestServer) {}

  adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      let answer: ReturnType<Flight['arrive']> | undefined;
      const end = async (settle: () => void) => {
        if (this.flight === flight) this.flight = null;
        settle();
        await tick();
      };
      const path = config.url?.split('/api/v1')[1];
      const flight: Flight = {
        route: `${config.method?.toUpperCase()} ${path}`,
        arrive: () => (answer ??= inject(this.server, config)),
        async reply() {
          const response = await flight.arrive();
          await end(() =>
            resolve({ ...response, statusText: '', headers: {}, config }),
          );
        },
        lose: () => end(() => reject(new Error('The connection broke.'))),
        progress: fraction =>
          config.onUploadProgress?.({
            loaded: fraction * 1000,
            total: 1000,
            bytes: 1,
            lengthComputable: true,
          }),
      };
      config.signal?.addEventListener?.('abort', () => void flight.lose());
      this.routes.push(flight.route);
      this.flight = flight;
    });
}
