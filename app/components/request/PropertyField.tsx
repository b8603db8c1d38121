import { LIMITS, type Property } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dropdown, Field } from '../controls';

interface Props {
  properties: Property[];
  value: string;
  onChange: (propertyId: string) => void;
  error?: string;
}

export default function PropertyField({
  properties,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('requests');
  const { navigate } = useNavigation();
  const knownIds = useRef(properties.map(({ id }) => id));

  // Select a property that was just added from this form.
  useEffect(() => {
    const added = properties.find(({ id }) => !knownIds.current.includes(id));
    knownIds.current = properties.map(({ id }) => id);
    if (added) onChange(added.id);
  }, [properties, onChange]);

  const addButton = properties.length < LIMITS.propertiesPerUser && (
    <Button
      variant={properties.length === 0 ? 'outline' : 'link'}
      icon="plus"
      label={t('form.addProperty')}
      onPress={() => navigate('PropertyEditor')}
    />
  );

  return properties.length === 0 ? (
    <Field label={t('property')} hint={t('form.noProperty')} error={error}>
      {addButton}
    </Field>
  ) : (
    <View>
      <Dropdown
        label={t('property')}
        placeholder={t('form.chooseProperty')}
        options={properties.map(({ id, label }) => ({ value: id, label }))}
        value={value}
        onChange={onChange}
        error={error}
      />
      {addButton}
    </View>
  );
}
