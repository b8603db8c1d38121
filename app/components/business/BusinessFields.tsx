import { businessInput, LIMITS } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../locales/dates';
import { FIELD_KINDS } from '../auth/fieldKinds';
import { licenceMask } from '../auth/masks';
import { Button, FormTextField } from '../controls';
import PlacePicker from '../place/PlacePicker';
import LogoField from './LogoField';
import { typedKm, type BusinessForm } from './useBusinessForm';

interface Props {
  form: BusinessForm;
  logoUrl?: string | null;
  shape?: 'pill';
}

export default function BusinessFields({
  form,
  logoUrl,
  shape,
}: Props): ReactElement {
  const { t } = useTranslation('business');
  const { control } = form;
  const [typedRadius, timeZone] = useWatch({
    control,
    name: ['serviceRadiusKm', 'timeZone'],
  });
  const radiusKm = businessInput.shape.serviceRadiusKm.safeParse(
    typedKm(typedRadius),
  ).data;
  const deviceZone = deviceTimeZone();
  const field = { control, shape };

  return (
    <>
      <Controller
        control={control}
        name="logo"
        render={({ field: { value, onChange }, fieldState }) => (
          <LogoField
            savedUrl={logoUrl}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        {...field}
        name="name"
        label={t('name')}
        icon="building"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('licenceNo')}
      />
      <FormTextField
        {...field}
        name="licenceNo"
        label={t('licence')}
        hint={t('licenceHint')}
        icon="id-card"
        mask={licenceMask}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...FIELD_KINDS.phone}
        {...field}
        name="phone"
        label={t('phone')}
      />
      <Controller
        control={control}
        name="centre"
        render={({ field: { value, onChange }, fieldState }) => (
          <PlacePicker
            suburbIsEnough
            label={t('centre')}
            value={value}
            onChange={onChange}
            radiusKm={radiusKm}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        {...field}
        name="serviceRadiusKm"
        label={t('radius')}
        hint={t('radiusHint', {
          min: LIMITS.serviceRadiusMinKm,
          max: LIMITS.serviceRadiusMaxKm,
        })}
        icon="bullseye"
        inputMode="numeric"
      />
      <FormTextField
        {...field}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        icon="clock"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {timeZone !== deviceZone && (
        <Button
          variant="link"
          label={t('useDeviceZone', { zone: deviceZone })}
          onPress={() =>
            form.setValue('timeZone', deviceZone, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}
