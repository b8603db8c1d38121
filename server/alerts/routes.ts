import {
  alertReply,
  alertListQuery,
  alertPage,
  idParams,
  markReadInput,
} from '@pestwatch/contract';
import type { Alert, AlertPage } from '@pestwatch/contract';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { toReply } from './alertView';
import { markRead } from './changeAlerts';
import { liveSockets } from './liveSockets';
import { findAlert, listAlerts, listUrgentAlerts } from './readAlerts';

const toPageReply = (page: AlertPage<Alert>): AlertPage => ({
  ...page,
  items: page.items.map(toReply),
});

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
    ({ caller, query }) =>
      listAlerts(db, caller.userId, query).then(toPageReply),
  );

  app.get(
    '/alerts/urgent',
    {
      schema: {
        summary: 'List the three unread alerts that matter most',
        response: { 200: alertPage },
      },
    },
    ({ caller }) => listUrgentAlerts(db, caller.userId).then(toPageReply),
  );

  app.get(
    '/alerts/:id',
    {
      schema: {
        summary: 'Read an alert',
        params: idParams,
        response: { 200: alertReply },
      },
    },
    ({ caller, params }) =>
      findAlert(db, caller.userId, params.id).then(toReply),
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
  app.route({
    method: 'GET',
    url: '/alerts/live',
    config: { access: 'anyone' },
    schema: {
      summary:
        'Open a WebSocket, send {token}, and be told when there are new alerts',
      response: { 101: noContent },
    },
    wsHandler: socket => live.accept(socket),
    handler() {
      throw new Refusal('invalid', {
        message:
          'Open this address as a WebSocket. A proxy has to pass the upgrade on.',
      });
    },
  });
};
