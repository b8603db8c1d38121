import type { JobStatus } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalJob } from '../../store/jobQueue';
import { syncStatusOf } from '../../sync/syncStatus';
import { Notice } from '../controls';
import { useReport } from './reportContext';
import SyncPanel from './SyncPanel';

interface Props {
  jobId: string;
  status: JobStatus;
}

export default function FormNotices({ jobId, status }: Props): ReactElement {
  const { t } = useTranslation('report');
  const trouble = useLocalJob(jobId, job => {
    const sync = syncStatusOf(job);
    return sync.kind === 'attention' ? sync.trouble : null;
  });
  const valid = useReport((_, problems) => Object.keys(problems).length === 0);
  // A refused file or a bad field already says so beside itself.
  const toldElsewhere = trouble === 'file' || (trouble === 'refused' && !valid);

  return (
    <>
      {trouble !== null && !toldElsewhere && <SyncPanel jobId={jobId} inForm />}
      {status !== 'draft' && (
        <Notice
          tone="info"
          message={t(
            status === 'published'
              ? 'form.editingPublished'
              : 'form.editingPrivate',
          )}
        />
      )}
    </>
  );
}
