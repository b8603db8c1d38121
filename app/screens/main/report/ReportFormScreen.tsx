import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob } from '../../../api/jobs';
import { ErrorState, LoadingState, Screen } from '../../../components/controls';
import ReportForm from '../../../components/report/ReportForm';
import { newUuid } from '../../../device/uuid';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { prefilledFields } from '../../../hooks/useStartReport';
import { useJobQueue, useLocalJob } from '../../../store/jobQueue';
import { useBusinessToday, useIsOnlyOnPhone } from '../../../hooks/localJobs';
import { useSession } from '../../../store/session';
import type { ScreenProps } from '../../../types/navigation';

export default function ReportFormScreen({
  route,
}: ScreenProps<'ReportForm'>): ReactElement {
  const { t } = useTranslation('report');
  const queue = useJobQueue();
  const today = useBusinessToday();
  const [newId] = useState(newUuid);
  const jobId = route.params?.jobId ?? newId;
  const isNew = jobId === newId;
  const [prefilled] = useState(() => prefilledFields(route.params?.prefill));
  const onlyOnPhone = useIsOnlyOnPhone(jobId);
  const query = useJob(jobId, { enabled: !isNew && !onlyOnPhone });
  const opened = useLocalJob(jobId, job => job !== undefined);
  const newTitle = prefilled.followUpOf ? 'field.followUpOf' : 'title.new';
  useScreenTitle(t(isNew ? newTitle : 'title.edit'));

  useLayoutEffect(() => {
    if (isNew) queue.openNew(jobId, { ...prefilled, jobDate: today() });
    else queue.open(jobId, query.data);
  }, [queue, jobId, isNew, prefilled, query.data, today]);

  useEffect(
    () => () => {
      // A form that the end of the session took away comes back at the next sign-in.
      if (useSession.getState().session) queue.close(jobId);
    },
    [queue, jobId],
  );

  if (opened) return <ReportForm key={jobId} jobId={jobId} />;
  return (
    <Screen>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
