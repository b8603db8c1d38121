import {
  idParams,
  pageOf,
  pageQuery,
  property,
  propertyFields,
  propertyInput,
  publicJob,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { listNearbyActivity } from './nearbyActivity';
import {
  addProperty,
  changeProperty,
  deleteProperty,
  listProperties,
} from './properties';

export const propertyRoutes: Routes = (app, services) => {
  const { db } = services;

  app.post(
    '/properties',
    {
      schema: {
        summary: 'Add a property with its alarm',
        body: propertyInput,
        response: { 200: property },
      },
    },
    ({ caller, body }) => addProperty(services, caller.userId, body),
  );

  app.get(
    '/properties',
    {
      schema: {
        summary: 'List your properties',
        querystring: pageQuery,
        response: { 200: pageOf(property) },
      },
    },
    ({ caller, query }) => listProperties(db, caller.userId, query),
  );

  app.get(
    '/properties/:id/activity',
    {
      schema: {
        summary: 'List the latest public jobs near a property',
        params: idParams,
        response: { 200: pageOf(publicJob) },
      },
    },
    async ({ caller, params }) => ({
      items: await listNearbyActivity(services, caller.userId, params.id),
      nextCursor: null,
    }),
  );

  app.patch(
    '/properties/:id',
    {
      schema: {
        summary: 'Change a property',
        params: idParams,
        body: propertyFields.partial(),
        response: { 200: property },
      },
    },
    ({ caller, params, body }) =>
      changeProperty(db, caller.userId, params.id, body),
  );

  app.delete(
    '/properties/:id',
    {
      schema: {
        summary: 'Delete a property and its alerts',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ caller, params }, reply) => {
      await deleteProperty(db, caller.userId, params.id);
      return reply.code(204).send();
    },
  );
};
