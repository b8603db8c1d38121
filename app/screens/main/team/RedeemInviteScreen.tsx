import { zodResolver } from '@hookform/resolvers/zod';
import { redeemInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { redeemInvite } from '../../../api/team';
import AuthFrame from '../../../components/auth/AuthFrame';
import { FIELD_KINDS } from '../../../components/auth/fieldKinds';
import {
  Button,
  ErrorNotice,
  FormTextField,
  toast,
  useSubmit,
} from '../../../components/controls';
import { currentBusinessName, useMe } from '../../../store/session';

export default function RedeemInviteScreen(): ReactElement {
  const { t } = useTranslation(['team', 'auth']);
  const { email } = useMe().user;
  const form = useForm({
    resolver: zodResolver(redeemInput),
    defaultValues: { code: '' },
  });
  const { submit, busy, failure } = useSubmit(
    form,
    async input => {
      const done = await redeemInvite(input);
      toast(
        t(done ? 'redeem.done' : 'redeem.notDone', {
          name: currentBusinessName(),
        }),
      );
    },
    { invite_invalid: 'code', invite_expired: 'code', invite_used: 'code' },
  );

  return (
    <AuthFrame
      heading={t('redeem.heading')}
      subtitle={t('redeem.subtitle', { email })}
    >
      <FormTextField
        {...FIELD_KINDS.code}
        control={form.control}
        name="code"
        label={t('auth:signUp.inviteCode')}
        shape="pill"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice {...failure} />
      <Button label={t('redeem.submit')} busy={busy} onPress={submit} />
    </AuthFrame>
  );
}
