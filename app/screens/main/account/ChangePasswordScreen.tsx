import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../../api/account';
import FormScreen from '../../../components/account/FormScreen';
import { FIELD_KINDS } from '../../../components/auth/fieldKinds';
import NewPasswordField from '../../../components/auth/NewPasswordField';
import {
  FormTextField,
  Notice,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../../components/controls';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(passwordChangeInput),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(
    form,
    async input => {
      await changePassword(input);
      toast(t('password.done'));
      leave();
    },
    { wrong_password: 'currentPassword' },
  );

  return (
    <FormScreen submission={submission} action={t('password.submit')}>
      <FormTextField
        {...FIELD_KINDS.currentPassword}
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('password.new')}
        onSubmitEditing={submission.submit}
      />
      <Notice message={t('password.about')} />
    </FormScreen>
  );
}
