import { zodResolver } from '@hookform/resolvers/zod';
import { profileChange } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveProfile } from '../../../api/account';
import FormScreen from '../../../components/account/FormScreen';
import { FIELD_KINDS } from '../../../components/auth/fieldKinds';
import {
  FormTextField,
  StatRow,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../../components/controls';
import { useMe } from '../../../store/session';

const schema = z.preprocess(
  ({ name, phone }: { name: string; phone: string }) => ({
    name,
    phone: phone.trim() || null,
  }),
  profileChange,
);

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { user } = useMe();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: user.name, phone: user.phone ?? '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async change => {
    await saveProfile(change);
    toast(t('common:saved'));
    leave();
  });

  return (
    <FormScreen submission={submission} action={t('common:save')}>
      <FormTextField
        {...FIELD_KINDS.name}
        control={form.control}
        name="name"
        label={t('auth:name')}
      />
      <FormTextField
        {...FIELD_KINDS.phone}
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
      />
      <StatRow
        caption={t('profile.email')}
        value={user.email}
        icon="envelope"
      />
    </FormScreen>
  );
}
