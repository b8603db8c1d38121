import {
  business,
  businessInput,
  idParams,
  passwordConfirmation,
  transferInput,
} from '@pestwatch/contract';
import { confirmPassword } from '../accounts/signIn';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { fileReply, fileUpload, noContent } from '../http/schemas';
import { closeBusiness, transferBusiness } from './handOver';
import { replaceLogo, sendLogo } from './logo';
import { createBusiness, editBusiness } from './profile';

export const businessRoutes: Routes = (app, services) => {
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

  app.patch(
    '/business',
    {
      config,
      schema: {
        summary: 'Edit the business',
        body: businessInput.partial(),
        response: { 200: business },
      },
    },
    request => editBusiness(services, memberOf(request), request.body),
  );

  app.put(
    '/business/logo',
    {
      config,
      schema: {
        summary: 'Set the logo',
        ...fileUpload,
        response: { 200: business },
      },
    },
    request => replaceLogo(services, request),
  );

  app.get(
    '/logos/:id',
    {
      schema: {
        summary: "A business's logo",
        params: idParams,
        response: { 200: fileReply },
      },
    },
    (request, reply) => sendLogo(services, reply, request.params.id),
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
