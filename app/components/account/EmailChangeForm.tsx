import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput, type Me } from '@pestwatch/contract';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestEmailCode } from '../../api/account';
import { useMe } from '../../store/session';
import AuthFrame from '../auth/AuthFrame';
import { FIELD_KINDS } from '../auth/fieldKinds';
import {
  Button,
  ErrorNotice,
  FormTextField,
  useLeaveGuard,
  useSubmit,
} from '../controls';

interface Props {
  /** `leave` goes back without asking about what was typed. */
  onSent: (me: Me, leave: () => void) => void;
  children?: ReactNode;
}

export default function EmailChangeForm({
  onSent,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const { user, codeSentTo } = useMe();
  const form = useForm({
    resolver: zodResolver(signInInput),
    // A mistyped address is quicker to correct than to type again.
    defaultValues: { email: codeSentTo ?? user.email, password: '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async input =>
    onSent(await requestEmailCode(input), leave),
  );
  const field = { control: form.control, shape: 'pill' } as const;

  return (
    <AuthFrame
      heading={t('email.changeHeading')}
      subtitle={t('email.present', { email: user.email })}
    >
      <FormTextField
        {...FIELD_KINDS.email}
        {...field}
        name="email"
        label={t('email.new')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...FIELD_KINDS.currentPassword}
        {...field}
        name="password"
        label={t('yourPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice {...failure} />
      <Button label={t('email.submit')} busy={busy} onPress={submit} />
      {children}
    </AuthFrame>
  );
}
