import type { JobStatus } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../controls';
import ClockNotice from './ClockNotice';
import { useReport } from './reportContext';
import SyncPanel from './SyncPanel';
import { useTroubleWords } from './useTroubleWords';

interface Props {
  jobId: string;
  status: JobStatus;
  /** Each new attempt scrolls to what needs attention. Nothing scrolls away from someone who is typing. */
  attempt: number;
}

export default function FormNotices({
  jobId,
  status,
  attempt,
}: Props): ReactElement {
  const { t } = useTranslation('report');
  const trouble = useTroubleWords(jobId)?.trouble;
  const valid = useReport((_, problems) => Object.keys(problems).length === 0);
  // A refused file or a bad field already says so beside itself.
  const toldElsewhere = trouble === 'file' || (trouble === 'refused' && !valid);

  return (
    <>
      {!!trouble && !toldElsewhere && (
        <SyncPanel key={attempt} jobId={jobId} inForm reveal={attempt > 0} />
      )}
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
      <ClockNotice />
    </>
  );
}
