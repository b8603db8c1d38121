import {
  alert,
  alertListQuery,
  alertPage,
  idParams,
  markReadInput,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { liveSockets } from './liveSockets';
import { findAlert, listAlerts, markRead } from './readAlerts';

export const alertRoutes: Routes = (app, services) => {
  const { db } = services;
  const live = liveSockets(services);
  app.addHook('preClose', async () => live.close());

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List your alerts, newest first',
        querystring: alertListQuery,
        response: { 200: alertPage },
      },
    },
    ({ caller, query }) => listAlerts(db, caller.userId, query),
  );

  app.get(
    '/alerts/:id',
    {
      schema: {
        summary: 'Read an alert',
        params: idParams,
        response: { 200: alert },
      },
    },
    ({ caller, params }) => findAlert(db, caller.userId, params.id),
  );

  app.post(
    '/alerts/read',
    {
      schema: {
        summary: 'Mark some alerts as read, or all',
        body: markReadInput.nullish(),
        response: { 204: noContent },
      },
    },
    async ({ caller, body }, reply) => {
      await markRead(db, caller.userId, body?.ids);
      return reply.code(204).send();
    },
  );

  // A browser's WebSocket cannot send a header, and a token in the address would reach logs.
  app.get(
    '/alerts/live',
    {
      websocket: true,
      config: { access: 'anyone' },
      schema: { summary: 'Be told when there are new alerts' },
    },
    socket => live.accept(socket),
  );
};
