import {
  me,
  passwordChangeInput,
  passwordConfirmation,
  profileChange,
  pushTokenInput,
  user,
} from '@pestwatch/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import { removeExpired } from '../users/expiry';
import { replacePassword } from './passwordReset';
import { hashPassword } from '../users/passwords';
import { deleteAccount } from './deleteAccount';
import { becomeResident, editProfile } from './profile';
import { confirmPassword } from '../users/checkPassword';
import { readMe } from './readMe';

export const accountRoutes: Routes = (app, services) => {
  const { db, log } = services;
  const evenUnconfirmed = { access: 'unconfirmed' } as const;

  const expiry = setInterval(
    () =>
      removeExpired(services).catch((err: unknown) =>
        log.warn({ err }, 'Expired sessions were not removed'),
      ),
    millisecondsInHour,
  ).unref();
  app.addHook('onClose', async () => clearInterval(expiry));

  app.get(
    '/me',
    {
      config: evenUnconfirmed,
      schema: {
        summary: 'The account, its business and its membership',
        response: { 200: me },
      },
    },
    ({ caller }) => readMe(services, caller),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Edit the profile',
        body: profileChange,
        response: { 200: user },
      },
    },
    ({ caller, body }) => editProfile(db, caller.userId, body),
  );

  app.post(
    '/me/resident',
    {
      schema: {
        summary: 'Carry on as a resident, without registering a business',
        response: { 200: user },
      },
    },
    ({ caller }) => becomeResident(db, caller.userId),
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and end the other sessions',
        body: passwordChangeInput,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      await confirmPassword(
        services,
        request,
        body.currentPassword,
        'currentPassword',
      );
      const passwordHash = await hashPassword(body.newPassword);
      await transact(db, tx =>
        replacePassword(tx, services, {
          userId: caller.userId,
          passwordHash,
          except: caller.sessionId,
        }),
      );
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/push-token',
    {
      schema: {
        summary: "Keep this device's push token until it signs out",
        body: pushTokenInput,
        response: { 204: noContent },
      },
    },
    async ({ caller, body }, reply) => {
      await db
        .updateTable('sessions')
        .set({ pushToken: body.token })
        .where('id', '=', caller.sessionId)
        .execute();
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me',
    {
      config: evenUnconfirmed,
      schema: {
        summary: 'Delete the account',
        body: passwordConfirmation,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await confirmPassword(services, request, request.body.password);
      await deleteAccount(services, request.caller.userId);
      return reply.code(204).send();
    },
  );
};
