import type { Alert, PublicJob } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalogue } from '../../api/catalogue';
import { formatDay } from '../../locales/dates';
import { radius } from '../../theme';
import {
  Avatar,
  EntityCard,
  Section,
  StatRow,
  StatusPill,
  Text,
} from '../controls';
import MapCanvas from '../map/MapCanvas';
import { SEVERITY_TONES } from '../job/jobTones';
import usePestName from './usePestName';

const MAP_SPAN_KM = 1.6;

interface Props {
  alert: Alert;
  job: PublicJob;
}

export default function InfestationDetail({ alert, job }: Props): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const { typeName, typeIcon, typeColor } = useCatalogue();
  const pestName = usePestName();
  const { id, type, gridLat: lat, gridLng: lng } = job;
  const pins = useMemo(
    () => [{ id, type, lat, lng, cell: true }],
    [id, type, lat, lng],
  );

  return (
    <>
      <EntityCard
        title={pestName(job)}
        subtitle={typeName(type)}
        leading={<Avatar icon={typeIcon(type)} color={typeColor(type)} />}
        trailing={
          <StatusPill
            label={t('detail.severity', {
              severity: t(`common:severity.${job.severity}`),
            })}
            tone={SEVERITY_TONES[job.severity]}
          />
        }
        tiles={[
          { caption: t('detail.jobDate'), value: formatDay(job.jobDate) },
          { caption: t('detail.suburb'), value: job.suburb },
        ]}
      />
      <Section title={t('detail.area')}>
        <StatRow
          icon="house"
          caption={t('detail.distance')}
          value={t('detail.distanceValue', {
            distance: alert.distanceKm,
            property: alert.propertyLabel,
          })}
        />
        <MapCanvas
          still
          label={t('detail.map')}
          centre={{ lat, lng }}
          spanKm={MAP_SPAN_KM}
          pins={pins}
          style={styles.map}
        />
        <Text variant="caption" tone="muted">
          {t('detail.cell')}
        </Text>
      </Section>
      <StatRow
        icon="chevron-right"
        caption={t('detail.company')}
        value={job.company.name}
        onPress={() =>
          navigation.navigate('Company', {
            businessId: job.company.id,
            lat,
            lng,
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.row, overflow: 'hidden' },
});
