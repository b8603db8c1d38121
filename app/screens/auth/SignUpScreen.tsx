import { zodResolver } from '@hookform/resolvers/zod';
import { signUpInput } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signUp } from '../../api/auth';
import AuthFrame from '../../components/auth/AuthFrame';
import { FIELD_KINDS } from '../../components/auth/fieldKinds';
import NewPasswordField from '../../components/auth/NewPasswordField';
import {
  Button,
  ErrorNotice,
  Field,
  FilterPills,
  FormTextField,
  useLeaveGuard,
  useSubmit,
} from '../../components/controls';

const KINDS = ['resident', 'owner', 'invited'] as const;
type Kind = (typeof KINDS)[number];

const EMPTY = { name: '', email: '', password: '', inviteCode: '' };

/** A code that was typed before another kind of account was chosen is not sent. */
const schemaFor = (kind: Kind) =>
  z.preprocess(
    ({ inviteCode, ...person }: typeof EMPTY) =>
      kind === 'invited'
        ? { ...person, inviteCode }
        : { ...person, role: kind },
    signUpInput,
  );

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [kind, setKind] = useState<Kind>('resident');
  const form = useForm({
    resolver: zodResolver(schemaFor(kind)),
    defaultValues: EMPTY,
  });
  const { submit, busy, failure } = useSubmit(form, signUp, {
    email_taken: 'email',
    invite_invalid: 'inviteCode',
    invite_expired: 'inviteCode',
    invite_used: 'inviteCode',
  });
  useLeaveGuard(form.formState.isDirty);
  const field = { control: form.control, shape: 'pill' } as const;

  return (
    <AuthFrame heading={t('signUp.heading')}>
      <Field label={t('signUp.kind')} hint={t(`signUp.about.${kind}`)}>
        <FilterPills
          wrap
          label={t('signUp.kind')}
          value={kind}
          onChange={setKind}
          options={KINDS.map(value => ({
            value,
            label: t(`signUp.kinds.${value}`),
          }))}
        />
      </Field>
      {kind === 'invited' && (
        <FormTextField
          {...FIELD_KINDS.code}
          {...field}
          name="inviteCode"
          label={t('signUp.inviteCode')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
      )}
      <FormTextField
        {...FIELD_KINDS.name}
        {...field}
        name="name"
        label={t('name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...FIELD_KINDS.email}
        {...field}
        name="email"
        label={t('email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        {...field}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <ErrorNotice {...failure} />
      <Button label={t('signUp.submit')} busy={busy} onPress={submit} />
    </AuthFrame>
  );
}
