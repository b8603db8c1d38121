import type { SignInInput } from '@pestwatch/contract';
import { refusalOf } from '../http/refusal';
import type { Services } from '../services';
import { passwordMatches } from './passwords';
import { limitGuesses } from './throttle';
import { findUserByEmail, requireUser } from './users';
import type { UserRow } from './users';

export const userWithPassword = (
  services: Services,
  { email, password }: SignInInput,
  ip: string,
): Promise<UserRow | undefined> =>
  limitGuesses(
    services,
    { action: 'password', ip, subject: email },
    async () => {
      const user = await findUserByEmail(services.db, email);
      return (await passwordMatches(password, user?.passwordHash))
        ? user
        : undefined;
    },
  );

/** Asks a signed-in person to prove it again, before something that cannot be undone. */
export async function confirmPassword(
  services: Services,
  { caller, ip }: { caller: { userId: string }; ip: string },
  password: string,
  field = 'password',
): Promise<void> {
  const { email } = await requireUser(services.db, caller.userId);
  if (!(await userWithPassword(services, { email, password }, ip)))
    throw refusalOf(field, 'wrong_password');
}
