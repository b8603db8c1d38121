import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/online';
import { useJobQueue } from '../../store/jobQueue';
import { useSyncStatus } from '../../hooks/localJobs';
import { Notice, Text } from '../controls';
import StagedFileTiles from './StagedFileTiles';
import { useTroubleWords } from './useTroubleWords';
import SyncPill from '../job/SyncPill';

/** What the publish dialog shows until the server has all of a job. */
export default function SendingFirst({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const queue = useJobQueue();
  const online = useOnline();
  const sync = useSyncStatus(jobId);
  const trouble = useTroubleWords(jobId);

  if (!online)
    return <Notice tone="warning" icon="wifi" message={t('publish.offline')} />;
  if (sync.kind === 'unsaved')
    return <Notice tone="warning" message={t('wait.unsaved')} />;

  const reason = 'waitingFor' in sync && sync.waitingFor;
  return (
    <>
      {trouble ? (
        <Notice
          tone="danger"
          title={t('wait.attention')}
          message={trouble.message}
        />
      ) : (
        <>
          {reason ? (
            <Notice
              tone="warning"
              message={t('wait.delayed', { reason })}
              action={{
                label: t('common:retry'),
                onPress: () => queue.retry(jobId),
              }}
            />
          ) : (
            <Text>{t('wait.sending')}</Text>
          )}
          <SyncPill jobId={jobId} />
        </>
      )}
      <StagedFileTiles jobId={jobId} openable={false} />
    </>
  );
}
