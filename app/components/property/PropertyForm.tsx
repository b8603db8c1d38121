import { zodResolver } from '@hookform/resolvers/zod';
import {
  ALARM_RADII_KM,
  LIMITS,
  propertyFields,
  type Property,
  type PropertyFields,
} from '@pestwatch/contract';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCatalogue } from '../../api/catalogue';
import { changedFields } from '../../api/changedFields';
import {
  useAddProperty,
  useChangeProperty,
  useDeleteProperty,
  useProperties,
} from '../../api/properties';
import { newUuid } from '../../device/uuid';
import {
  Button,
  confirm,
  ErrorNotice,
  Field,
  FilterPills,
  FormTextField,
  MultiPills,
  Screen,
  StatRow,
  Switch,
  Text,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../controls';
import PlacePicker from '../place/PlacePicker';
import type { PickedPlace } from '../place/pickedPlace';

const DEFAULT_RADIUS_KM = 2;

const propertyForm = propertyFields
  .omit({ address: true, lat: true, lng: true })
  .extend({
    place: z
      .custom<PickedPlace>()
      .transform(({ address, point }): unknown => ({ address, ...point }))
      .pipe(propertyFields.pick({ address: true, lat: true, lng: true })),
  });

/** Adds a property, or edits the one given. */
export default function PropertyForm({
  property,
}: {
  property?: Property;
}): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { catalogue } = useCatalogue();
  // One id for the form's life, so that a retry never makes a second property.
  const [id] = useState(() => property?.id ?? newUuid());
  const isFirst = !useProperties().data?.length;
  const add = useAddProperty();
  const change = useChangeProperty(id);
  const remove = useDeleteProperty(id);
  const unchanged = useRef<Partial<PropertyFields>>(property ?? {});

  const form = useForm({
    resolver: zodResolver(propertyForm),
    defaultValues: {
      label: property?.label ?? (isFirst ? t('form.firstLabel') : ''),
      place: {
        address: property?.address ?? '',
        point: property ? { lat: property.lat, lng: property.lng } : null,
      },
      radiusKm: property?.radiusKm ?? DEFAULT_RADIUS_KM,
      types: property?.types ?? catalogue.types.map(type => type.id),
      alarmOn: property?.alarmOn ?? true,
    },
  });
  const { control, formState } = form;
  const radiusKm = useWatch({ control, name: 'radiusKm' });
  const leave = useLeaveGuard(formState.isDirty);

  const finish = (message: string): void => {
    toast(message);
    leave();
  };

  function saveChanges(edited: PropertyFields): Promise<Property> {
    const changes = changedFields<Partial<PropertyFields>>(
      unchanged.current,
      edited,
      ['address', 'lat', 'lng'],
    );
    // A save whose reply is lost may have been stored, so its fields go with every later try.
    unchanged.current = Object.fromEntries(
      Object.entries(unchanged.current).filter(([name]) => !(name in changes)),
    );
    return change.mutateAsync(changes);
  }

  const { submit, busy, failure, attempt } = useSubmit(
    form,
    async ({ place, ...fields }) => {
      const edited = { ...fields, ...place };
      await (property
        ? saveChanges(edited)
        : add.mutateAsync({ id, ...edited }));
      finish(t('form.saved'));
    },
  );

  async function askToDelete(label: string): Promise<void> {
    const agreed = await confirm({
      title: t('delete.title', { label }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (agreed) deleteNow();
  }

  function deleteNow(): void {
    // The form is gone once the list drops the property, so `mutate`'s callbacks would not run.
    remove.mutateAsync().then(
      () => finish(t('delete.done')),
      () => undefined,
    );
  }

  const footer = (
    <>
      <ErrorNotice {...failure} />
      <Button label={t('form.save')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Screen footer={footer} attempt={attempt}>
      <FormTextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        icon="house"
        maxLength={LIMITS.nameChars}
      />
      <Controller
        control={control}
        name="place"
        render={({ field, fieldState }) => (
          <PlacePicker
            value={field.value}
            onChange={field.onChange}
            radiusKm={radiusKm}
            error={
              fieldState.invalid
                ? (form.getFieldState('place.address').error?.message ??
                  t('form.noPoint'))
                : undefined
            }
          />
        )}
      />
      <Controller
        control={control}
        name="radiusKm"
        render={({ field, fieldState }) => (
          <Field label={t('form.radius')} error={fieldState.error?.message}>
            <FilterPills
              wrap
              label={t('form.radius')}
              options={ALARM_RADII_KM.map(value => ({
                value,
                label: t('common:km', { value }),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
            <Text variant="caption" tone="muted">
              {t('form.edge')}
            </Text>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="types"
        render={({ field, fieldState }) => (
          <Field label={t('form.types')} error={fieldState.error?.message}>
            <MultiPills
              wrap
              label={t('form.types')}
              options={catalogue.types.map(type => ({
                value: type.id,
                label: type.name,
                icon: type.icon,
              }))}
              values={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="alarmOn"
        render={({ field }) => (
          <StatRow
            leadingIcon={field.value ? 'bell' : 'bell-slash'}
            tone={field.value ? 'accent' : 'muted'}
            caption={t('form.alarm')}
            value={t(field.value ? 'form.on' : 'form.off')}
            control={
              <Switch
                label={t('form.alarm')}
                value={field.value}
                onChange={field.onChange}
              />
            }
          />
        )}
      />
      <Text variant="caption" tone="muted">
        {t('form.fromNow')}
      </Text>
      <ErrorNotice error={remove.error} onRetry={deleteNow} />
      {property && (
        <Button
          variant="danger"
          icon="trash"
          label={t('delete.action')}
          busy={remove.isPending}
          onPress={() => askToDelete(property.label)}
        />
      )}
    </Screen>
  );
}
