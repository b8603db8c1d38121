import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/database';
import { postgresSignals } from './db/postgresSignals';
import { localSignals } from './db/signals';
import { FEATURES } from './features';
import { JSON_BODY_BYTES, acceptBodies } from './http/bodies';
import { serveBrowserApp } from './http/browserApp';
import { limitCalls } from './http/callBudget';
import { compileSerializer, compileValidator } from './http/compilers';
import { refuseConnection, sendRefusal } from './http/errorHandler';
import { addApiHeaders, compressReplies } from './http/headers';
import { loggerOptions } from './http/logging';
import type { LogSink } from './http/logging';
import { describeRoutes } from './http/openapi';
import { API_PREFIX } from './http/routes';
import { createMailer } from './mail/mailer';
import type { Clock, Services } from './services';
import type { Settings } from './settings';
import { guardRoutes } from './users/guardRoutes';

export interface AppOptions {
  settings: Settings;
  /** Open and migrated. The caller closes it, after the app. */
  database: Database;
  clock?: Clock;
  logTo?: LogSink;
}

export interface BuiltApp {
  app: FastifyInstance;
  services: Services;
  /** Every route of the API. */
  routes: RouteOptions[];
}

const SOCKET_MESSAGE_BYTES = 4096;

/** A slow upload may take as long as it needs, but a connection that says nothing for this long is dropped. */
const SILENT_CONNECTION_MS = 120_000;

/** Builds the server without listening. */
export async function buildApp({
  settings,
  database,
  clock = () => new Date(),
  logTo = process.stderr,
}: AppOptions): Promise<BuiltApp> {
  const app = Fastify({
    logger: loggerOptions(logTo),
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: logger => logger,
    trustProxy: settings.trustProxy,
    bodyLimit: JSON_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
    clientErrorHandler: refuseConnection,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendRefusal);

  const { databaseUrl } = settings;
  const signals = databaseUrl
    ? await postgresSignals(databaseUrl, database.db, app.log)
    : localSignals();
  app.addHook('onClose', () => signals.close());
  const services: Services = {
    ...database,
    clock,
    settings,
    signals,
    mailer: createMailer(settings),
    log: app.log,
  };

  const routes: RouteOptions[] = [];
  await compressReplies(app);
  await acceptBodies(app);
  await app.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_BYTES },
    // A bad frame or a dropped connection is the client's doing, and must not fill the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(serveBrowserApp);
  await describeRoutes(app);
  await app.register(
    async api => {
      api.addHook('onRoute', route => void routes.push(route));
      addApiHeaders(api);
      guardRoutes(api, services);
      if (settings.rateLimits) limitCalls(api, clock);
      for (const addRoutes of FEATURES) {
        await api.register(async scope =>
          addRoutes(scope.withTypeProvider<ZodTypeProvider>(), services),
        );
      }
    },
    { prefix: API_PREFIX },
  );
  await app.ready();
  return { app, services, routes };
}
