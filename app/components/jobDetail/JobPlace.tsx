import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, StatRow } from '../controls';
import { pointLabel } from '../job/pointLabel';
import SmallMap from '../job/SmallMap';
import { useJobWords } from '../job/useJobWords';

interface Props {
  job: Job;
}

export default function JobPlace({ job }: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { place } = useJobWords(job);
  const point =
    job.lat === null || job.lng === null
      ? null
      : { lat: job.lat, lng: job.lng };
  const needsPin = !point && job.status === 'draft' && !job.nothingFound;
  if (!point && !needsPin && !job.address.trim()) return null;
  return (
    <Section title={t('detail.location')}>
      {point && <SmallMap {...point} type={job.type} label={t('detail.map')} />}
      <StatRow
        icon="location-dot"
        tone={needsPin ? 'warning' : 'accent'}
        caption={t('field.address')}
        value={place}
        detail={
          needsPin ? t('detail.noPin') : point ? pointLabel(point) : undefined
        }
      />
      {job.status === 'published' && !!job.suburb && (
        <StatRow
          icon="eye"
          tone="info"
          caption={t('detail.publicPlace')}
          value={job.suburb}
          detail={t('detail.publicPlaceHint')}
        />
      )}
    </Section>
  );
}
