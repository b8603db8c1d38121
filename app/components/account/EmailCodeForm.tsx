import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeInput } from '@pestwatch/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmEmail, requestEmailCode } from '../../api/account';
import { useMe } from '../../store/session';
import AuthFrame from '../auth/AuthFrame';
import { FIELD_KINDS } from '../auth/fieldKinds';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  toast,
  useSubmit,
} from '../controls';

interface Props {
  onConfirmed: () => void;
  /** Further links, below Resend. */
  children: ReactNode;
}

export default function EmailCodeForm({
  onConfirmed,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('account');
  const { user, codeSentTo, emailStep } = useMe();
  const email = codeSentTo ?? user.email;
  const form = useForm({
    resolver: zodResolver(emailCodeInput),
    defaultValues: { code: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ code }) => {
    await confirmEmail(email, code);
    toast(t('email.confirmed'));
    onConfirmed();
  });
  const send = useMutation({
    mutationFn: () => requestEmailCode({ email }),
    onSuccess: () => toast(t('email.resent')),
  });
  const sendButton = { busy: send.isPending, onPress: () => send.mutate() };

  return (
    <AuthFrame heading={t('email.heading')}>
      {codeSentTo ? (
        <>
          <Notice
            icon="envelope"
            title={email}
            message={t(
              email === user.email || emailStep === 'required'
                ? 'email.sent'
                : 'email.sentToNew',
              { present: user.email },
            )}
          />
          <FormTextField
            {...FIELD_KINDS.code}
            control={form.control}
            name="code"
            label={t('email.code')}
            shape="pill"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <ErrorNotice {...failure} />
          <Button label={t('email.confirm')} busy={busy} onPress={submit} />
        </>
      ) : (
        <>
          <Notice icon="envelope" title={email} message={t('email.unsent')} />
          <Button label={t('email.send')} {...sendButton} />
        </>
      )}
      <ErrorNotice error={send.error} />
      <View>
        {!!codeSentTo && (
          <Button variant="link" label={t('email.resend')} {...sendButton} />
        )}
        {children}
      </View>
    </AuthFrame>
  );
}
