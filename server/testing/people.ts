import type { BusinessInput, Plan, User } from '@pestwatch/contract';
import { hashPassword } from '../users/passwords';
import { openSession } from '../users/sessions';
import { createUser } from '../users/users';
import type { BuiltApp } from '../app';
import { createBusiness } from '../ownership/createBusiness';
import { transact } from '../db/transaction';
import { join } from '../team/memberships';
import { clientOf } from './client';
import type { Client } from './client';

export interface Person extends Client {
  id: string;
  name: string;
  email: string;
  password: string;
  token: string;
  /** Empty for someone who never joined one. */
  businessId: string;
}

export const PASSWORD = 'a long password';

export const BUSINESS: BusinessInput = {
  name: 'Sunny Pest Control',
  licenceNo: 'PMT-0-12345',
  phone: '(07) 3123 4567',
  centerLat: -27.47,
  centerLng: 153.03,
  serviceRadiusKm: 40,
  timeZone: 'Australia/Brisbane',
};

let sharedHash: Promise<string> | undefined;

/** Signed-in people, made without the cost of hashing a password for each. */
export function peopleOf({ app, services }: BuiltApp) {
  const { db, clock } = services;
  let made = 0;

  async function person(name: string, role: User['role']): Promise<Person> {
    const email = `${role}${++made}@example.com`;
    const passwordHash = await (sharedHash ??= hashPassword(PASSWORD));
    const { id } = await createUser(
      db,
      { name, email, role, passwordHash },
      clock(),
    );
    const token = await openSession(db, id, clock());
    return {
      ...clientOf(app, token),
      id,
      name,
      email,
      password: PASSWORD,
      token,
      businessId: '',
    };
  }

  const resident = (name = 'Rita Resident') => person(name, 'resident');
  const editor = (name = 'Eddie Editor') => person(name, 'editor');

  /** `name` is the business's. */
  async function owner({
    plan = 'free',
    ...details
  }: Partial<BusinessInput> & { plan?: Plan } = {}): Promise<Person> {
    const user = await person('Olive Owner', 'owner');
    const { id } = await createBusiness(services, user.id, {
      ...BUSINESS,
      ...details,
    });
    await db
      .updateTable('businesses')
      .set({ plan })
      .where('id', '=', id)
      .execute();
    return { ...user, businessId: id };
  }

  async function inspector(
    { businessId }: Person,
    name = 'Ian Inspector',
  ): Promise<Person> {
    const user = await person(name, 'inspector');
    await transact(db, tx =>
      join(tx, { businessId, userId: user.id, role: 'inspector' }, clock()),
    );
    return { ...user, businessId };
  }

  async function cast() {
    const boss = await owner();
    const deactivated = await inspector(boss, 'Dee Deactivated');
    await db
      .updateTable('memberships')
      .set({ status: 'deactivated' })
      .where('userId', '=', deactivated.id)
      .execute();
    await db
      .updateTable('users')
      .set({ role: 'resident' })
      .where('id', '=', deactivated.id)
      .execute();
    return {
      owner: boss,
      inspector: await inspector(boss),
      colleague: await inspector(boss, 'Cole Colleague'),
      deactivated,
      rival: await owner({ name: 'Rival Pest Control' }),
      resident: await resident(),
      editor: await editor(),
    };
  }

  return { resident, editor, owner, inspector, cast };
}
