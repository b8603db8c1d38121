import {
  resetInput,
  resetRequestInput,
  resetRequestReply,
  signInInput,
  signUpInput,
  signedIn,
} from '@pestwatch/contract';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { confirmReset, requestReset } from './passwordReset';
import { endSessions } from '../users/sessions';
import { signIn, signUp } from './signIn';

export const authRoutes: Routes = (app, services) => {
  const config = { access: 'anyone' } as const;

  app.post(
    '/auth/sign-up',
    {
      config,
      schema: {
        summary: 'Make an account',
        body: signUpInput,
        response: { 200: signedIn },
      },
    },
    ({ body, ip }) => signUp(services, body, ip),
  );

  app.post(
    '/auth/sign-in',
    {
      config,
      schema: {
        summary: 'Start a session',
        body: signInInput,
        response: { 200: signedIn },
      },
    },
    ({ body, ip }) => signIn(services, body, ip),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'unconfirmed' },
      schema: { summary: 'End this session', response: { 204: noContent } },
    },
    async ({ caller }, reply) => {
      await transact(services.db, tx =>
        endSessions(tx, services, {
          userId: caller.userId,
          only: caller.sessionId,
        }),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config,
      schema: {
        summary: 'Mail a reset code',
        body: resetRequestInput,
        response: { 200: resetRequestReply },
      },
    },
    ({ body, ip }) => requestReset(services, body.email, ip),
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config,
      schema: {
        summary: 'Set a new password with the code, and end all sessions',
        body: resetInput,
        response: { 204: noContent },
      },
    },
    async ({ body, ip }, reply) => {
      await confirmReset(services, body, ip);
      return reply.code(204).send();
    },
  );
};
