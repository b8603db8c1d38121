import {
  LIMITS,
  formatDay,
  holdsEvery,
  isSamePlace,
  searchableWords,
  searchTerms,
  type JobFields,
} from '@pestwatch/contract';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useFetchedJobs } from '../../hooks/useListedJobs';
import { useJobQueue } from '../../store/jobQueue';
import { shownFields } from '../../sync/localJob';
import type { EarlierPlace } from '../place/pickedPlace';
import { ReportContext } from './reportContext';

const FEWEST_CHARS = 2;
const MOST_OFFERED = 3;

type EarlierJob = JobFields & {
  id: string;
  createdAt: string;
  suburb?: string | null;
};
type PinnedJob = EarlierJob & { lat: number; lng: number };

const hasPlace = (job: EarlierJob): job is PinnedJob =>
  job.lat !== null && job.lng !== null && job.address.trim() !== '';

/** The first job at each place whose client, address or suburb holds the typed words. */
function onePerPlace(jobs: EarlierJob[], typed: string): PinnedJob[] {
  const terms = searchTerms(typed);
  const found: PinnedJob[] = [];
  for (const job of jobs.filter(hasPlace)) {
    if (terms.length === 0 || found.length === MOST_OFFERED) break;
    const words = searchableWords(
      [job.client, job.address, job.suburb].join(' , '),
    );
    if (
      holdsEvery(words, terms) &&
      !found.some(other => isSamePlace(job, other))
    )
      found.push(job);
  }
  return found;
}

/** The business's own places for an address that is being typed, latest first. They work offline too. */
export function useEarlierPlaces(typed: string): EarlierPlace[] {
  const { t } = useTranslation('records');
  const { jobId } = useContext(ReportContext);
  const queue = useJobQueue();
  const text = typed.trim().slice(0, LIMITS.jobSearchChars);
  const q = useAfterPause(text.length < FEWEST_CHARS ? '' : text);
  const { jobs } = useFetchedJobs(
    useMemo(() => ({ q }), [q]),
    q ? 'server' : 'nowhere',
  );

  return useMemo(() => {
    // Read without subscribing, so that typing in other fields does not redraw the address.
    const unsent = queue
      .list()
      .filter(local => !local.server)
      .map(local => ({
        ...shownFields(local),
        id: local.id,
        createdAt: local.createdAt,
      }));
    const others = [...unsent, ...jobs].filter(job => job.id !== jobId);
    return onePerPlace(others, q).map(
      ({ address, lat, lng, client, jobDate, createdAt }) => ({
        address,
        point: { lat, lng },
        detail: t(client ? 'visits.lastFor' : 'visits.last', {
          client,
          day: formatDay(jobDate ?? createdAt),
        }),
      }),
    );
  }, [queue, jobs, jobId, q, t]);
}
