import { accountOf, signInAs } from '../testing/render';
import {
  endSession,
  needsOnboarding,
  roleOf,
  updateMe,
  useSession,
} from './session';
import { storage } from './storage';

test('the session is there after a restart', async () => {
  const me = signInAs('owner');
  const stored = storage.getString('session')!;
  useSession.setState({ session: null });
  storage.set('session', stored);
  await useSession.persist.rehydrate();
  expect(useSession.getState().session).toMatchObject({
    token: 'owner-token',
    me,
  });
});

test('an ended session leaves its reason for the sign-in screen, and nothing on disk', () => {
  const { user } = signInAs('owner');
  endSession('Sign in again.');
  updateMe({ user });
  expect(useSession.getState()).toEqual({
    session: null,
    ended: { message: 'Sign in again.', email: user.email },
  });
  expect(storage.getString('session')).not.toMatch(/owner/);
});

test('a deactivated inspector is a resident', () => {
  const me = accountOf('inspector');
  expect(roleOf(me)).toBe('inspector');
  expect(
    roleOf({
      ...me,
      business: null,
      membership: { ...me.membership!, status: 'deactivated' },
    }),
  ).toBe('resident');
});

test('only a business sign-up that never had a business is sent to onboarding', () => {
  const owner = accountOf('owner');
  expect(needsOnboarding({ ...owner, business: null, membership: null })).toBe(
    true,
  );
  expect(needsOnboarding(owner)).toBe(false);
  expect(needsOnboarding({ ...owner, business: null })).toBe(false);
  expect(needsOnboarding(accountOf('resident'))).toBe(false);
});
