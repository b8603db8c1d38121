import { findReportType, type JobFields } from '@pestwatch/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { Field, FilterPills } from '../controls';
import { useEditReport, useReport } from './reportContext';
import SpeciesSearch from './SpeciesSearch';
import { useRecentValues } from './useRecentValues';

const SHORTCUTS = 3;
/** No species has an empty id. */
const NOTHING_FOUND = '';

interface Props {
  jobId: string;
  type: string;
}

export default function SpeciesField({ jobId, type }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { catalogue, speciesName } = useCatalogue();
  const queue = useJobQueue();
  const edit = useEditReport();
  const setAside = useRef<JobFields>(null);
  const wasPublic = useLocalJob(jobId, job => !!job?.server?.publishedAt);
  const { species, nothingFound, error } = useReport((fields, problems) => ({
    species: fields.species,
    nothingFound: fields.nothingFound,
    error: problems.species ?? problems.nothingFound,
  }));
  const recent = useRecentValues(job =>
    job.type === type ? [job.species] : [],
  );

  const list = findReportType(catalogue, type)?.species ?? [];
  const ids = list.map(({ id }) => id);
  const likely = [...recent.filter(id => ids.includes(id)), ...ids];
  const shortcuts = new Set([...new Set(likely)].slice(0, SHORTCUTS));
  if (species !== null) shortcuts.add(species);
  const options = [...shortcuts].map(id => ({
    value: id,
    label: speciesName(type, id),
  }));
  if (!wasPublic)
    options.push({ value: NOTHING_FOUND, label: t('field.nothingFound') });

  const pick = (id: string): void =>
    edit(now => {
      if (id === NOTHING_FOUND) {
        if (!now.nothingFound) setAside.current = now;
        return {
          species: null,
          nothingFound: true,
          severity: null,
          details: {},
        };
      }
      // Coming back from "Nothing found" restores the answers.
      const earlier = setAside.current ?? queue.get(jobId)?.queued.edit.fields;
      const { severity, details } =
        now.nothingFound && earlier?.type === type ? earlier : now;
      const alsoFound = now.alsoFound.filter(other => other !== id);
      return { species: id, nothingFound: false, severity, details, alsoFound };
    });

  return (
    <Field label={t('field.species')} error={error}>
      <FilterPills
        wrap
        label={t('field.species')}
        options={options}
        value={nothingFound ? NOTHING_FOUND : species}
        onChange={pick}
      />
      <SpeciesSearch
        label={t('species.search')}
        list={list}
        chosen={[species]}
        browsable={list.length > SHORTCUTS}
        onPick={pick}
      />
    </Field>
  );
}
