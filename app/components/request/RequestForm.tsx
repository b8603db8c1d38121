import { zodResolver } from '@hookform/resolvers/zod';
import { requestInput, type Company, type Property } from '@pestwatch/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { pendingRequestIn, sendRequest } from '../../api/requests';
import { newUuid } from '../../device/uuid';
import { useMe } from '../../store/session';
import { FIELD_KINDS } from '../auth/fieldKinds';
import {
  Avatar,
  Button,
  Checkbox,
  EntityCard,
  ErrorNotice,
  Field,
  FormTextField,
  Notice,
  Screen,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../controls';
import PreferredDatesField from './PreferredDatesField';
import PropertyField from './PropertyField';

interface Props {
  company: Company;
  properties: Property[];
  propertyId?: string;
}

const schema = requestInput.extend({
  phone: z
    .string()
    .transform(typed => typed.trim() || null)
    .pipe(requestInput.shape.phone.unwrap()),
});

export default function RequestForm({
  company,
  properties,
  propertyId,
}: Props): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { user } = useMe();
  // One id for the life of the form, so that sending again after a lost reply makes no second request.
  const [id] = useState(newUuid);
  const suggested =
    properties.length === 1
      ? properties[0]
      : properties.find(property => property.id === propertyId);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      id,
      businessId: company.id,
      propertyId: suggested?.id ?? '',
      preferredDates: [],
      message: '',
      phone: '',
      contactConsent: false,
    },
  });
  const { control } = form;
  const phone = useWatch({ control, name: 'phone' }).trim() || user.phone;
  const leave = useLeaveGuard(form.formState.isDirty);

  const { submit, busy, failure } = useSubmit(form, async input => {
    await sendRequest(input);
    toast(t('form.sent'));
    const detail = StackActions.replace('RequestDetail', { requestId: id });
    leave(() => navigation.dispatch(detail));
  });
  const pendingId = pendingRequestIn(failure.error);

  return (
    <Screen
      attempt={form.formState.submitCount}
      footer={
        <>
          {pendingId ? (
            <Notice
              tone="warning"
              message={t('form.alreadyPending')}
              action={{
                label: t('form.openPending'),
                onPress: () =>
                  navigation.navigate('RequestDetail', {
                    requestId: pendingId,
                  }),
              }}
            />
          ) : (
            <ErrorNotice {...failure} />
          )}
          <Button label={t('form.send')} busy={busy} onPress={submit} />
        </>
      }
    >
      <EntityCard
        title={company.name}
        subtitle={company.phone}
        leading={<Avatar name={company.name} url={company.logoUrl} />}
      />
      <Controller
        control={control}
        name="propertyId"
        render={({ field, fieldState }) => (
          <PropertyField
            properties={properties}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="preferredDates"
        render={({ field, fieldState }) => (
          <PreferredDatesField
            dates={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messageHint')}
        multiline
      />
      {!user.phone && (
        <FormTextField
          {...FIELD_KINDS.phone}
          control={control}
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
        />
      )}
      <Controller
        control={control}
        name="contactConsent"
        render={({ field, fieldState }) => (
          <Field
            hint={t('form.shared', {
              contact: [user.name, user.email, phone]
                .filter(Boolean)
                .join(', '),
            })}
          >
            <Checkbox
              label={t('form.consent', { company: company.name })}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          </Field>
        )}
      />
    </Screen>
  );
}
