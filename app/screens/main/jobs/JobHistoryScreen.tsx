import type { HistoryEntry } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useJobHistory } from '../../../api/records';
import { PagedList, Screen } from '../../../components/controls';
import HistoryCard from '../../../components/jobDetail/HistoryCard';
import type { ScreenProps } from '../../../types/navigation';

const renderEntry = (entry: HistoryEntry): ReactElement => (
  <HistoryCard entry={entry} />
);

export default function JobHistoryScreen({
  route,
}: ScreenProps<'JobHistory'>): ReactElement {
  const query = useJobHistory(route.params.jobId);
  // A history is never empty: it ends with the job's start.
  return (
    <Screen scroll={false} padded={false}>
      <PagedList query={query} renderItem={renderEntry} empty={null} />
    </Screen>
  );
}
