import {
  pestName,
  roughDistanceKm,
  type Point,
  type PublicJob,
} from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { sentence } from '../../locales';
import { formatDay } from '../../locales/dates';
import { StatRow, StatusPill } from '../controls';
import { SEVERITY_TONES } from './jobTones';

interface Props {
  job: PublicJob;
  /** Adds a rough distance from this point to the job's cell. */
  from?: Point;
  onPress?: () => void;
}

export default function PublicJobRow({
  job,
  from,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { catalogue, typeColor } = useCatalogue();
  const place = from
    ? t('result.placeAway', {
        suburb: job.suburb,
        km: roughDistanceKm(from, { lat: job.gridLat, lng: job.gridLng }),
      })
    : job.suburb;
  return (
    <StatRow
      color={typeColor(job.type)}
      caption={place}
      value={sentence(pestName(catalogue, job))}
      detail={`${formatDay(job.jobDate)} · ${job.company.name}`}
      trailing={
        <StatusPill
          label={t(`common:severity.${job.severity}`)}
          tone={SEVERITY_TONES[job.severity]}
        />
      }
      onPress={onPress}
    />
  );
}
