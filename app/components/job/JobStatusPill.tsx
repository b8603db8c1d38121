import { isPrivate, type Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../controls';
import { STATUS_TONES } from './jobTones';

interface Props {
  job: Pick<Job, 'status' | 'publishedAt'>;
  /** A draft says so, since it might otherwise be on one phone only. */
  synced?: boolean;
}

export default function JobStatusPill({ job, synced }: Props): ReactElement {
  const { t } = useTranslation(['common', 'jobs']);
  const { status } = job;
  if (isPrivate(job))
    return <StatusPill label={t('jobs:list.private')} tone="info" />;
  const label =
    status === 'draft' && synced
      ? t('jobs:list.syncedDraft')
      : t(`jobStatus.${status}`);
  return <StatusPill label={label} tone={STATUS_TONES[status]} />;
}
