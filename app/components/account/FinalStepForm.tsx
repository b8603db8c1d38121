import { zodResolver } from '@hookform/resolvers/zod';
import { passwordConfirmation } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_KINDS } from '../auth/fieldKinds';
import { confirm, FormTextField, useSubmit } from '../controls';
import EffectList, { type Effect } from './EffectList';
import FormScreen from './FormScreen';

interface Props {
  title: string;
  effects: Effect[];
  action: string;
  question: { title: string; message: string; confirmLabel: string };
  onConfirmed: (input: { password: string }) => Promise<void>;
}

/** For what cannot be undone: says what goes and what stays, takes the password, and asks once more. */
export default function FinalStepForm({
  title,
  effects,
  action,
  question,
  onConfirmed,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(passwordConfirmation),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(
    form,
    async input => {
      if (await confirm({ ...question, danger: true }))
        await onConfirmed(input);
    },
    { wrong_password: 'password' },
  );

  return (
    <FormScreen danger submission={submission} action={action}>
      <EffectList title={title} effects={effects} />
      <FormTextField
        {...FIELD_KINDS.currentPassword}
        control={form.control}
        name="password"
        label={t('yourPassword')}
      />
    </FormScreen>
  );
}
