import type { Job } from '@pestwatch/contract';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { formatDay } from '../../locales/dates';

interface JobWords {
  title: string;
  place: string;
  date: string;
  severity: string;
  inspector: string;
}

/** How a job reads wherever it is listed, with words for whatever a draft still lacks. */
export function useJobWords(job: Job): JobWords {
  const { t } = useTranslation(['jobs', 'common']);
  const { typeName, speciesName } = useCatalogue();
  const pest =
    job.type &&
    (job.species ? speciesName(job.type, job.species) : typeName(job.type));
  return {
    title: pest ?? t('untitled'),
    place:
      job.address.trim() ||
      job.suburb ||
      t(job.lat === null ? 'noPlace' : 'pinOnly'),
    date: job.jobDate ? formatDay(job.jobDate) : t('notSet'),
    severity: job.severity ? t(`common:severity.${job.severity}`) : t('notSet'),
    inspector: job.inspectorName ?? t('formerMember'),
  };
}
