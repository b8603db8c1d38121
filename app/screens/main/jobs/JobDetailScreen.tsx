import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../../components/controls';
import JobDetails from '../../../components/jobDetail/JobDetails';
import { useShownJob } from '../../../components/jobDetail/useShownJob';
import type { ScreenProps } from '../../../types/navigation';

export default function JobDetailScreen({
  navigation,
  route,
}: ScreenProps<'JobDetail'>): ReactElement {
  const { t } = useTranslation('jobs');
  const { job, gone, query } = useShownJob(route.params.jobId);

  if (job) {
    return (
      <JobDetails
        key={job.id}
        job={job}
        error={gone ? null : query.error}
        gone={gone}
        onRefresh={query.refetch}
      />
    );
  }
  if (gone) {
    return (
      <Screen>
        <EmptyState
          icon="trash-can"
          title={t('detail.gone')}
          message={t('detail.goneHint')}
          action={{
            label: t('detail.backToJobs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'JobsTab' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
