import { zodResolver } from '@hookform/resolvers/zod';
import { profileChange } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveProfile } from '../../../api/account';
import { changedFields } from '../../../api/changedFields';
import FormScreen from '../../../components/account/FormScreen';
import { FIELD_KINDS } from '../../../components/auth/fieldKinds';
import { licenceMask } from '../../../components/auth/masks';
import {
  FormTextField,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../../components/controls';
import { useMe } from '../../../store/session';

const schema = z.preprocess(
  ({
    name,
    phone,
    licenceNo,
  }: Record<'name' | 'phone' | 'licenceNo', string>) => ({
    name,
    phone: phone.trim() || null,
    licenceNo: licenceNo.trim() || null,
  }),
  profileChange,
);

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { user, business } = useMe();
  const [opened] = useState({
    name: user.name,
    phone: user.phone,
    licenceNo: user.licenceNo ?? null,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: opened.name,
      phone: opened.phone ?? '',
      licenceNo: opened.licenceNo ?? '',
    },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async edited => {
    await saveProfile(changedFields(opened, edited));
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
      {business && (
        <FormTextField
          control={form.control}
          name="licenceNo"
          label={t('profile.licence')}
          hint={t('profile.licenceHint')}
          icon="id-card"
          mask={licenceMask}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormScreen>
  );
}
