import type { Alert, PublicJob } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceWords } from '../../alerts/describeAlert';
import { useCatalogue } from '../../api/catalogue';
import { shareText } from '../../device/share';
import { formatDay } from '../../locales/dates';
import {
  Avatar,
  Button,
  EntityCard,
  LinkRow,
  Notice,
  Section,
  StatRow,
  StatusPill,
  toast,
} from '../controls';
import { SEVERITY_TONES } from '../job/jobTones';
import AlertMap from './AlertMap';
import PestAdvice from './PestAdvice';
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
  const severity = t(`common:severity.${job.severity}`);

  // Nothing of the reader's property goes with it, not even the distance.
  async function share(): Promise<void> {
    const outcome = await shareText(
      t('detail.shareText', {
        pest: pestName(job),
        severity,
        suburb: job.suburb,
        date: formatDay(job.jobDate),
        company: job.company.name,
      }),
    );
    if (outcome === 'copied') toast(t('detail.copied'));
    if (outcome === 'failed') toast(t('detail.shareFailed'));
  }

  return (
    <>
      {alert.corrected && (
        <Notice title={t('corrected.title')} message={t('corrected.message')} />
      )}
      <EntityCard
        title={pestName(job)}
        subtitle={typeName(type)}
        leading={<Avatar icon={typeIcon(type)} color={typeColor(type)} />}
        trailing={
          <StatusPill
            label={t('detail.severity', { severity })}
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
        <AlertMap alert={alert} job={job} />
      </Section>
      <PestAdvice job={job} />
      <LinkRow
        icon="building"
        detail={t(job.company.closed ? 'detail.closed' : 'detail.company')}
        label={job.company.name}
        onPress={() =>
          navigation.navigate('Company', {
            businessId: job.company.id,
            propertyId: alert.propertyId,
            lat,
            lng,
          })
        }
      />
      <Button
        variant="outline"
        icon="share-nodes"
        label={t('detail.share')}
        onPress={share}
      />
    </>
  );
}
