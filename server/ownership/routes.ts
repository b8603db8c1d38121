import {
  business,
  businessInput,
  passwordConfirmation,
  transferInput,
} from '@pestwatch/contract';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { confirmPassword } from '../users/checkPassword';
import { createBusiness } from './createBusiness';
import { closeBusiness, transferBusiness } from './handOver';

export const ownershipRoutes: Routes = (app, services) => {
  const config = { access: 'owner' } as const;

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

  app.post(
    '/business/transfer',
    {
      config,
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

  app.post(
    '/business/close',
    {
      config,
      schema: {
        summary: 'Close the business for good',
        body: passwordConfirmation,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await confirmPassword(services, request, request.body.password);
      await closeBusiness(services, memberOf(request));
      return reply.code(204).send();
    },
  );
};
