import { email as emailRule } from '@pestwatch/contract';
import { z } from 'zod';
import { findUserByEmail } from '../users/users';
import { OperatorError } from '../operatorError';
import { activeMembership } from '../team/memberships';
import { checked } from './checked';
import { withDatabase } from './withDatabase';

const planRule = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['pro', 'free'], 'Give pro or free.'));

export async function setPlan(
  typedEmail: string,
  typedPlan: string,
): Promise<void> {
  const email = checked('Email', emailRule, typedEmail);
  const plan = checked('Plan', planRule, typedPlan);
  await withDatabase(async ({ db }) => {
    const user = await findUserByEmail(db, email);
    if (!user) throw new OperatorError(`No account has the email ${email}.`);
    const membership = await activeMembership(db, user.id);
    if (membership?.role !== 'owner')
      throw new OperatorError(`${email} does not own a business.`);
    await db
      .updateTable('businesses')
      .set({ plan, planExpiresAt: null })
      .where('id', '=', membership.businessId)
      .execute();
  });
  console.log(`The business of ${email} is now on the ${plan} plan.`);
}
