import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../locales/dates';
import { Dialog, LinkRow, QueryView, SearchBox, Text } from '../controls';
import { cityOf, searchZones } from './timeZones';

const MOST_SHOWN = 30;

interface Props {
  value: string;
  onPick: (zone: string) => void;
  onDismiss: () => void;
}

export default function TimeZoneDialog({
  value,
  onPick,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const [typed, setTyped] = useState('');
  // Hermes cannot list the zones, and the list is too large for the browser's first load.
  const zones = useQuery({
    queryKey: ['timeZones'],
    queryFn: async () =>
      (await import('@vvo/tzdb/raw-time-zones.json')).default,
    staleTime: Infinity,
  });
  const found = searchZones(zones.data ?? [], typed, deviceTimeZone());

  return (
    <Dialog
      visible
      title={t('zone.label')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common:cancel'), variant: 'outline', onPress: onDismiss },
      ]}
    >
      <Text variant="caption" tone="muted" center>
        {t('zone.hint')}
      </Text>
      <SearchBox
        label={t('zone.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={zones}>
        {() =>
          found
            .slice(0, MOST_SHOWN)
            .map(({ name, countryName, alternativeName, mainCities }) => (
              <LinkRow
                key={name}
                icon={name === value ? 'circle-check' : 'clock'}
                label={`${cityOf(name)}, ${countryName}`}
                detail={t('common:labelled', {
                  label: alternativeName,
                  value: mainCities.join(', '),
                })}
                onPress={() => onPick(name)}
              />
            ))
        }
      </QueryView>
      {zones.isSuccess && found.length === 0 && (
        <Text variant="caption" tone="muted" center>
          {t('zone.none')}
        </Text>
      )}
    </Dialog>
  );
}
