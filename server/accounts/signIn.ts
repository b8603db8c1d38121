import type { SignInInput, SignUpInput, SignedIn } from '@pestwatch/contract';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal, refusalOf } from '../http/refusal';
import type { Services } from '../services';
import { acceptInvite, findInvite } from '../team/redeem';
import { hashPassword, passwordMatches } from './passwords';
import { openSession } from './sessions';
import { countTry, limitGuesses } from './throttle';
import {
  createUser,
  findUserByEmail,
  lockUser,
  readUser,
  requireUser,
} from './users';
import type { UserRow } from './users';

const signedIn = async (
  tx: Tx,
  userId: string,
  now: Date,
): Promise<SignedIn> => ({
  token: await openSession(tx, userId, now),
  user: await readUser(tx, userId),
});

export async function signUp(
  services: Services,
  input: SignUpInput,
  ip: string,
): Promise<SignedIn> {
  const { name, email, role = 'resident', inviteCode: code } = input;
  await countTry(services, { action: 'signUp', ip, subject: email });
  const claim =
    code === undefined
      ? undefined
      : await findInvite(services, { email, code, ip, field: 'inviteCode' });
  const passwordHash = await hashPassword(input.password);

  const now = services.clock();
  return transact(services.db, async tx => {
    const { id } = await createUser(
      tx,
      { name, email, role, passwordHash },
      now,
    );
    if (claim) await acceptInvite(tx, claim, id, now);
    return signedIn(tx, id, now);
  });
}

const userWithPassword = (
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

export async function signIn(
  services: Services,
  input: SignInInput,
  ip: string,
): Promise<SignedIn> {
  const user = await userWithPassword(services, input, ip);
  if (!user) throw new Refusal('wrong_credentials');
  return transact(services.db, async tx => {
    // A reset while the old password was being checked must not leave this session behind.
    const { passwordHash } = await lockUser(tx, user.id);
    if (passwordHash !== user.passwordHash)
      throw new Refusal('wrong_credentials');
    return signedIn(tx, user.id, services.clock());
  });
}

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
