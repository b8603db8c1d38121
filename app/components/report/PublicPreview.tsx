import { OLD_JOB_DAYS } from '@pestwatch/contract';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Preview } from '../../api/publishing';
import { formatInstant } from '../../locales/dates';
import { useBusinessToday } from '../../hooks/localJobs';
import { Notice, Text } from '../controls';
import PublicJobRow from '../job/PublicJobRow';
import SmallMap from '../job/SmallMap';

/** The job drawn by the same row and map that the public gets. */
export default function PublicPreview({
  job,
}: {
  job: Preview['shown'];
}): ReactElement {
  const { t } = useTranslation('report');
  const today = useBusinessToday()();
  const age = differenceInCalendarDays(parseISO(today), parseISO(job.jobDate));

  return (
    <>
      {age > OLD_JOB_DAYS && (
        <Notice
          tone="warning"
          message={t('publish.old', { days: OLD_JOB_DAYS })}
        />
      )}
      {!!job.warnings?.alertedAt && (
        <Notice
          tone="warning"
          message={t('publish.alreadyTold', {
            at: formatInstant(job.warnings.alertedAt),
          })}
        />
      )}
      {!!job.warnings?.rural && (
        <Notice tone="warning" message={t('publish.rural')} />
      )}
      <Text>{t('publish.intro')}</Text>
      <PublicJobRow job={job} />
      <SmallMap
        cell
        label={t('publish.map')}
        type={job.type}
        lat={job.gridLat}
        lng={job.gridLng}
      />
      <Text variant="caption" tone="muted">
        {t('publish.private')}
      </Text>
    </>
  );
}
