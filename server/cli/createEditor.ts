import { text } from 'node:stream/consumers';
import prompt from '@inquirer/password';
import { signUpInput } from '@pestwatch/contract';
import { hashPassword } from '../users/passwords';
import { createUser, findUserByEmail } from '../users/users';
import { OperatorError } from '../operatorError';
import { checked } from './checked';
import { withDatabase } from './withDatabase';

const rules = signUpInput.shape;

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY)
    return (await text(process.stdin)).replace(/\r?\n$/, '');
  return prompt({
    message: 'Password:',
    mask: true,
    validate: typed =>
      rules.password.safeParse(typed).error?.issues[0]?.message ?? true,
  }).catch(() => {
    throw new OperatorError('No editor was made.');
  });
}

export async function createEditor(
  typedEmail: string,
  typedName: string,
): Promise<void> {
  const email = checked('Email', rules.email, typedEmail);
  const name = checked('Name', rules.name, typedName);
  await withDatabase(async ({ db }) => {
    // Sign-up does not prove who holds an email, so an existing account is never promoted.
    if (await findUserByEmail(db, email))
      throw new OperatorError(
        `${email} already has an account. Give the editor another email.`,
      );
    const passwordHash = await hashPassword(
      checked('Password', rules.password, await readPassword()),
    );
    await createUser(
      db,
      { name, email, role: 'editor', passwordHash },
      new Date(),
    );
  });
  console.log(`${email} can now sign in as an editor.`);
}
