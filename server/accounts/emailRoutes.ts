import {
  emailChangeInput,
  emailCodeInput,
  me,
  user,
} from '@pestwatch/contract';
import type { Routes } from '../http/routes';
import { confirmEmail, requestEmailChange } from './email';
import { readMe } from './readMe';

export const emailRoutes: Routes = (app, services) => {
  const config = { access: 'unconfirmed' } as const;

  app.post(
    '/me/email',
    {
      config,
      schema: {
        summary:
          'Mail a confirmation code to a new address, or another to the present one',
        body: emailChangeInput,
        response: { 200: me },
      },
    },
    async request => {
      await requestEmailChange(services, request, request.body);
      return readMe(services, request.caller);
    },
  );

  app.post(
    '/me/email/confirm',
    {
      config,
      schema: {
        summary: 'Confirm an address with its code, and make it the account’s',
        body: emailCodeInput,
        response: { 200: user },
      },
    },
    request => confirmEmail(services, request, request.body.code),
  );
};
