import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../controls';
import DraftNotice from './DraftNotice';

interface Props {
  job: Job;
}

/** Why a job is not public. */
export default function JobStatusNotice({ job }: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  if (job.status === 'draft') return <DraftNotice job={job} />;
  if (job.status === 'hidden') {
    return (
      <Notice
        tone="danger"
        icon="eye-slash"
        title={t('detail.hidden')}
        message={t('detail.hiddenReason', { reason: job.hiddenReason })}
      />
    );
  }
  if (job.status !== 'archived') return null;
  return (
    <Notice
      icon={job.publishedAt ? 'box-archive' : 'lock'}
      message={t(job.publishedAt ? 'detail.archived' : 'detail.private')}
    />
  );
}
