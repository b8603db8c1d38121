import type { SignInInput, SignUpInput, SignedIn } from '@pestwatch/contract';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { acceptInvite, findInvite } from '../team/redeem';
import { userWithPassword } from '../users/checkPassword';
import { hashPassword } from '../users/passwords';
import { makeRoomForSession, openSession } from '../users/sessions';
import { countTry } from '../users/throttle';
import { createUser, lockUser, readUser } from '../users/users';
import { mailCode } from './email';
import { releaseAddress } from './unconfirmed';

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
  const mustConfirmEmail = services.mailer.delivery === 'mail';
  const session = await transact(services.db, async tx => {
    await releaseAddress(tx, services, email);
    const { id } = await createUser(
      tx,
      { name, email, role, passwordHash, mustConfirmEmail },
      now,
    );
    if (claim) await acceptInvite(tx, claim, id, now);
    return signedIn(tx, id, now);
  });
  if (mustConfirmEmail) {
    await mailCode(
      services,
      { caller: { userId: session.user.id }, ip },
      email,
    ).catch((error: unknown) => {
      // The account stands. `GET /me` shows that no code went out, and asking for one gives the reason.
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return session;
}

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
    await makeRoomForSession(tx, services, user.id);
    return signedIn(tx, user.id, services.clock());
  });
}
