import type { AddressInfo, Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { missingMailSettings } from '../alerts/mail/mailDue';
import { buildApp } from '../app';
import { openDatabase } from '../db/database';
import { codeOf } from '../db/faults';
import { OperatorError } from '../operatorError';
import { missingStreetsHint } from '../regions/missingStreetsHint';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { withDatabase } from './withDatabase';

const SHUTDOWN_GRACE_MS = 30_000;
/** Room for the longest statement, which alerts every user to an article. */
const QUERY_TIMEOUT_MS = 60_000;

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

/** No mail is involved, so the reason can be told in full. */
function checkMail({ mailer, log }: Services): void {
  mailer
    .check()
    .catch(({ message }: Error) => log.warn(`Mail cannot be sent: ${message}`));
}

export async function serve(): Promise<void> {
  // A migration may run for longer than a request's query, so it has connections of its own.
  const settings = await withDatabase(async migrated => migrated.settings, {
    createByDefault: true,
  });
  const database = openDatabase(settings, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  const { app, services } = await buildApp({ settings, database });
  const shutDown = prepareShutdown(app);
  try {
    const hint = await missingStreetsHint(database.db, settings);
    const address = await listen(app, settings);
    const stopped = stopSignal();
    console.log(`PestWatch is ready at ${address}`);
    if (hint) console.log(hint);
    if (settings.smtpUrl) checkMail(services);
    const missing = missingMailSettings(settings);
    if (missing) console.log(`Alert mail is off. Set ${missing} to send it.`);
    await stopped;
  } finally {
    await shutDown();
    await database.db.destroy();
  }
}
