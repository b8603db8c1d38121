import { me, signInInput, signUpInput, signedIn } from '@pestwatch/contract';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { hashPassword, passwordMatches } from './passwords';
import { openSession } from './sessions';
import { createUser, findUserByEmail, readMe, readUser } from './users';

export const accountRoutes: Routes = (app, { db, clock }) => {
  app.post(
    '/auth/sign-up',
    {
      config: { access: 'anyone' },
      schema: { body: signUpInput, response: { 200: signedIn } },
    },
    async ({ body }) => {
      const passwordHash = await hashPassword(body.password);
      return transact(db, async tx => {
        const { id } = await createUser(
          tx,
          {
            name: body.name,
            email: body.email,
            role: body.role ?? 'resident',
            passwordHash,
          },
          clock(),
        );
        return {
          token: await openSession(tx, id, clock()),
          user: await readUser(tx, id),
        };
      });
    },
  );
  app.post(
    '/auth/sign-in',
    {
      config: { access: 'anyone' },
      schema: { body: signInInput, response: { 200: signedIn } },
    },
    async ({ body }) => {
      const user = await findUserByEmail(db, body.email);
      if (!(await passwordMatches(body.password, user?.passwordHash)) || !user)
        throw new Refusal('wrong_credentials');
      return {
        token: await openSession(db, user.id, clock()),
        user: await readUser(db, user.id),
      };
    },
  );
  app.get('/me', { schema: { response: { 200: me } } }, ({ caller }) =>
    readMe(db, caller.userId, clock()),
  );
};
