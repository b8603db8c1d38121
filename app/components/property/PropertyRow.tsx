import type { Property } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useChangeProperty } from '../../api/properties';
import { ErrorNotice, StatRow, Switch } from '../controls';

interface Props {
  property: Property;
}

export default function PropertyRow({ property }: Props): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const { typeName } = useCatalogue();
  const change = useChangeProperty(property.id);
  // The switch moves at once, and moves back if the save fails.
  const alarmOn =
    (change.isPending ? change.variables.alarmOn : null) ?? property.alarmOn;

  return (
    <>
      <StatRow
        leadingIcon={alarmOn ? 'house' : 'bell-slash'}
        tone={alarmOn ? 'accent' : 'muted'}
        caption={
          alarmOn ? t('alarmOn', { radius: property.radiusKm }) : t('alarmOff')
        }
        value={property.label}
        detail={property.types.map(typeName).join(', ')}
        control={
          <Switch
            label={t('alarmSwitch', { label: property.label })}
            value={alarmOn}
            onChange={next => change.mutate({ alarmOn: next })}
          />
        }
        onPress={() =>
          navigation.navigate('PropertyEditor', { propertyId: property.id })
        }
      />
      <ErrorNotice
        error={change.error}
        onRetry={() => change.variables && change.mutate(change.variables)}
      />
    </>
  );
}
