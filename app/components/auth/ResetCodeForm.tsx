import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, resetInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmReset } from '../../api/auth';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../controls';
import AuthFrame from './AuthFrame';
import { FIELD_KINDS } from './fieldKinds';
import NewPasswordField from './NewPasswordField';
import type { CodeSource } from './ResetRequestForm';
import { useSignInDraft } from './signInDraft';

interface Props {
  source: CodeSource;
  email: string;
  onStartOver: () => void;
}

export default function ResetCodeForm({
  email,
  source,
  onStartOver,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(resetInput),
    defaultValues: { email, code: '', password: '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(
    form,
    async input => {
      await confirmReset(input);
      useSignInDraft.setState(({ resets }) => ({ email, resets: resets + 1 }));
      toast(t('reset.done'));
      leave();
    },
    { reset_invalid: 'code' },
  );

  return (
    <AuthFrame heading={t('reset.codeHeading')}>
      <Notice
        icon="envelope"
        message={t(`reset.sent.${source}`, {
          email,
          minutes: LIMITS.resetMinutes,
        })}
      />
      <FormTextField
        {...FIELD_KINDS.code}
        control={form.control}
        name="code"
        label={t('reset.code')}
        shape="pill"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        shape="pill"
        onSubmitEditing={submit}
      />
      <ErrorNotice {...failure} />
      <Button label={t('reset.submit')} busy={busy} onPress={submit} />
      <Button variant="link" label={t('reset.again')} onPress={onStartOver} />
    </AuthFrame>
  );
}
