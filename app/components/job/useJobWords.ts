import { findSpecies, type Job } from '@pestwatch/contract';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { formatDay } from '../../locales/dates';

interface JobWords {
  title: string;
  species: string;
  place: string;
  clientAndPlace: string;
  alsoFound: string;
  date: string;
  severity: string;
  inspector: string;
}

/** How a job reads wherever it is listed, with words for whatever a draft still lacks. */
export function useJobWords(job: Job): JobWords {
  const { t } = useTranslation(['jobs', 'common']);
  const { catalogue, typeName, speciesName } = useCatalogue();
  const otherName = job.otherSpecies.trim();
  const nameOf = (id: string): string =>
    (id === 'other' && otherName) || speciesName(job.type, id);
  const place =
    job.address.trim() ||
    job.suburb ||
    t(job.lat === null ? 'noPlace' : 'pinOnly');

  function title(): string {
    if (job.type === null) return t('untitled');
    const type = typeName(job.type);
    if (job.nothingFound) return t('nothingFoundOf', { type });
    if (job.species === null) return type;
    const species = nameOf(job.species);
    // "Other" and "Not identified" say nothing without their type.
    const isVague =
      findSpecies(catalogue, job.type, job.species)?.scientificName === null;
    return isVague ? t('speciesOf', { species, type }) : species;
  }

  return {
    title: title(),
    species: job.species ? nameOf(job.species) : '',
    place,
    clientAndPlace: [job.client.trim(), place].filter(Boolean).join('\n'),
    alsoFound: job.alsoFound.map(nameOf).join(', '),
    date: job.jobDate ? formatDay(job.jobDate) : t('notSet'),
    severity: job.severity ? t(`common:severity.${job.severity}`) : t('notSet'),
    inspector: job.inspectorName ?? t('formerMember'),
  };
}
