import type { AddressInfo, Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { codeOf } from '../db/faults';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { withDatabase } from './withDatabase';

const SHUTDOWN_GRACE_MS = 30_000;

async function listen(
  app: FastifyInstance,
  { host, port }: Settings,
): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new OperatorError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use on ${host}. Stop the other program, or set PORT.`
        : `Cannot listen on ${host} port ${port} (${codeOf(error)}). Check HOST and PORT.`,
    );
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

// The listeners stay: npm passes on a Ctrl-C that the terminal has already sent.
const stopSignal = (): Promise<unknown> =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Returns the function that stops taking connections, and lets the requests in flight finish. */
function prepareShutdown(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdle(): void {
    app.server.closeIdleConnections();
    // Browsers open connections ahead of need, and Node counts those as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const sweep = setInterval(closeIdle, 50);
    const deadline = setTimeout(
      () => sockets.forEach(socket => socket.destroy()),
      SHUTDOWN_GRACE_MS,
    );
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}

export const serve = (): Promise<void> =>
  withDatabase(async ({ settings, ...database }) => {
    const { app } = await buildApp({ settings, database });
    const shutDown = prepareShutdown(app);
    try {
      const address = await listen(app, settings);
      const stopped = stopSignal();
      console.log(`PestWatch is ready at ${address}`);
      await stopped;
    } finally {
      await shutDown();
    }
  });
