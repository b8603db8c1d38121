import {
  idParams,
  inspectionRequest,
  requestChange,
  requestConflict,
  requestInput,
  requestListQuery,
  requestPage,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { moveRequest } from './moveRequest';
import { listRequests, readRequest } from './readRequests';
import { sendRequest } from './sendRequest';

export const requestRoutes: Routes = (app, services) => {
  app.post(
    '/requests',
    {
      schema: {
        summary: 'Ask a company to inspect a property',
        body: requestInput,
        response: { 200: inspectionRequest, 409: requestConflict },
      },
    },
    ({ caller, body }) => sendRequest(services, caller, body),
  );

  app.get(
    '/requests',
    {
      schema: {
        summary: 'List the requests that you sent or your business received',
        querystring: requestListQuery,
        response: { 200: requestPage },
      },
    },
    ({ caller, query }) => listRequests(services.db, caller, query),
  );

  app.get(
    '/requests/:id',
    {
      schema: {
        summary: 'Read an inspection request',
        params: idParams,
        response: { 200: inspectionRequest },
      },
    },
    ({ caller, params }) => readRequest(services.db, caller, params.id),
  );

  app.patch(
    '/requests/:id',
    {
      schema: {
        summary:
          'Accept, reschedule, decline, complete or cancel an inspection request',
        params: idParams,
        body: requestChange,
        response: { 200: inspectionRequest },
      },
    },
    ({ caller, params, body }) =>
      moveRequest(services, caller, params.id, body),
  );
};
