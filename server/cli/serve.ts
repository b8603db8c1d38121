import type { AddressInfo } from 'node:net';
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

/** Takes no new connections, and lets the requests in flight finish. */
async function shutDown(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export const serve = (): Promise<void> =>
  withDatabase(async ({ settings, ...database }) => {
    const { app } = await buildApp({ settings, database });
    try {
      const address = await listen(app, settings);
      const stopped = stopSignal();
      console.log(`PestWatch is ready at ${address}`);
      await stopped;
    } finally {
      await shutDown(app);
    }
  });
