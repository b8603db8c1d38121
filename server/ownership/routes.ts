import {
  business,
  closeInput,
  newBusinessInput,
  transferInput,
} from '@pestwatch/contract';
import { editBusiness } from '../business/profile';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { requireSameBusiness } from '../team/memberships';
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
        body: newBusinessInput,
        response: { 200: business },
      },
    },
    ({ caller: { userId, member }, body: { id, ...details } }) =>
      // A repeat, after a lost reply.
      member?.role === 'owner' && member.businessId === id
        ? editBusiness(services, member, details)
        : createBusiness(services, userId, { id, ...details }),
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
      await confirmPassword(services, request, request.body.password);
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
        body: closeInput,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      requireSameBusiness(memberOf(request), request.body.businessId);
      await confirmPassword(services, request, request.body.password);
      await closeBusiness(services, memberOf(request));
      return reply.code(204).send();
    },
  );
};
