import type { Job } from '@pestwatch/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useListedJobs } from '../../hooks/useListedJobs';
import { Button, Section, StatRow, Text } from '../controls';
import JobStatusPill from '../job/JobStatusPill';
import { useJobWords } from '../job/useJobWords';

const SHOWN_AT_FIRST = 3;

function Visit({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { typeColor } = useCatalogue();
  const words = useJobWords(job);
  return (
    <StatRow
      color={typeColor(job.type)}
      caption={job.jobDate ? words.date : undefined}
      value={words.title}
      detail={words.inspector}
      trailing={<JobStatusPill job={job} />}
      onPress={() =>
        navigation.dispatch(StackActions.push('JobDetail', { jobId: job.id }))
      }
    />
  );
}

export default function JobVisits({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation('records');
  const [showsAll, setShowsAll] = useState(false);
  const { id, address, lat, lng } = job;
  const { query, jobs } = useListedJobs(
    useMemo(
      () => ({ placeOf: { id, address, lat, lng } }),
      [id, address, lat, lng],
    ),
    // The server cannot answer for a draft that it has not seen.
    job.version > 0 ? 'server' : 'phone',
  );
  if (jobs.length === 0) return null;

  const shown = showsAll ? jobs : jobs.slice(0, SHOWN_AT_FIRST);
  function showMore(): void {
    if (showsAll) void query.fetchNextPage();
    setShowsAll(true);
  }

  return (
    <Section title={t('visits.title')}>
      {shown.map(visit => (
        <Visit key={visit.id} job={visit} />
      ))}
      {(shown.length < jobs.length || query.hasNextPage) && (
        <Button
          variant="link"
          label={t('visits.more')}
          busy={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
      {(query.isError || !query.isEnabled) && (
        <Text variant="caption" tone="muted" center>
          {t('visits.partial')}
        </Text>
      )}
    </Section>
  );
}
