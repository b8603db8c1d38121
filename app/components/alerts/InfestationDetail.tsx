import type { Alert, PublicJob } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceWords } from '../../alerts/describeAlert';
import { useCatalogue } from '../../api/catalogue';
import { formatDay } from '../../locales/dates';
import {
  Avatar,
  EntityCard,
  LinkRow,
  Section,
  StatRow,
  StatusPill,
  Text,
} from '../controls';
import SmallMap from '../job/SmallMap';
import { SEVERITY_TONES } from '../job/jobTones';
import usePestName from './usePestName';

interface Props {
  alert: Alert<'infestation'>;
  job: PublicJob;
}

export default function InfestationDetail({ alert, job }: Props): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const { typeName, typeIcon, typeColor } = useCatalogue();
  const pestName = usePestName();
  const { type, gridLat: lat, gridLng: lng } = job;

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
            ...distanceWords(alert),
            property: alert.propertyLabel,
          })}
        />
        <SmallMap
          cell
          lat={lat}
          lng={lng}
          type={type}
          label={t('detail.map')}
        />
        <Text variant="caption" tone="muted">
          {t('detail.cell')}
        </Text>
      </Section>
      <LinkRow
        icon="building"
        detail={t('detail.company')}
        label={job.company.name}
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
