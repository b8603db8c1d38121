import { business, businessInput, idParams } from '@pestwatch/contract';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { fileReply, fileUpload } from '../http/schemas';
import { removeLogo, replaceLogo, sendLogo } from './logo';
import { editBusiness } from './profile';

export const businessRoutes: Routes = (app, services) => {
  const config = { access: 'owner' } as const;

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

  app.delete(
    '/business/logo',
    {
      config,
      schema: { summary: 'Remove the logo', response: { 200: business } },
    },
    request => removeLogo(services, memberOf(request)),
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
};
