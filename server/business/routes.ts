import { business, businessInput, transferInput } from '@pestwatch/contract';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { transferBusiness } from './handOver';
import { createBusiness, editBusiness } from './profile';

export const businessRoutes: Routes = (app, services) => {
  app.post(
    '/business',
    {
      schema: {
        summary: 'Register a business and become its owner',
        body: businessInput,
        response: { 200: business },
      },
    },
    ({ caller, body }) => createBusiness(services, caller.userId, body),
  );

  app.patch(
    '/business',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Edit the business',
        body: businessInput.partial(),
        response: { 200: business },
      },
    },
    request => editBusiness(services, memberOf(request), request.body),
  );

  app.post(
    '/business/transfer',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Make an active inspector the owner',
        body: transferInput,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await transferBusiness(services, memberOf(request), request.body.userId);
      return reply.code(204).send();
    },
  );
};
