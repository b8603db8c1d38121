import { businessInput, LIMITS } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlaceAt } from '../../api/places';
import { FIELD_KINDS } from '../auth/fieldKinds';
import { licenceMask } from '../auth/masks';
import { FormTextField } from '../controls';
import PlacePicker from '../place/PlacePicker';
import LogoField from './LogoField';
import TimeZoneField from './TimeZoneField';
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
  const typedRadius = useWatch({ control, name: 'serviceRadiusKm' });
  const radiusKm = businessInput.shape.serviceRadiusKm.safeParse(
    typedKm(typedRadius),
  ).data;
  // A saved centre is only a point, so its suburb stands in the address box until the user changes it.
  const [savedCentre, setSavedCentre] = useState(
    form.getValues('centre').point,
  );
  const suburb = usePlaceAt(savedCentre).data?.suburb;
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
            value={
              savedCentre && suburb ? { ...value, address: suburb } : value
            }
            onChange={place => {
              setSavedCentre(null);
              onChange(place);
            }}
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
      <Controller
        control={control}
        name="timeZone"
        render={({ field: { value, onChange }, fieldState }) => (
          <TimeZoneField
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
