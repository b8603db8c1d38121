import { findReportType, findSpecies, type Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { formatInstant } from '../../locales/dates';
import { Section, StatRow } from '../controls';
import { SEVERITY_TONES } from '../job/jobTones';
import { useJobWords } from '../job/useJobWords';

interface Props {
  job: Job;
}

export default function JobFacts({ job }: Props): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { catalogue, typeName, typeIcon, typeColor } = useCatalogue();
  const words = useJobWords(job);
  const fields = findReportType(catalogue, job.type)?.fields ?? [];
  // Details that this app's catalogue lacks are still shown, under their ids.
  const detailIds = [
    ...new Set([...fields.map(field => field.id), ...Object.keys(job.details)]),
  ];

  const detailRow = (id: string): ReactElement => {
    const field = fields.find(entry => entry.id === id);
    const value = job.details[id];
    const chosen =
      field?.kind === 'choice'
        ? field.options.find(option => option.id === value)
        : undefined;
    const text =
      typeof value === 'boolean'
        ? t(value ? 'common:yes' : 'common:no')
        : (chosen?.label ?? value);
    return (
      <StatRow
        key={id}
        color={typeColor(job.type)}
        caption={field?.label ?? id}
        value={text || t('notSet')}
      />
    );
  };

  return (
    <>
      <Section title={t('detail.report')}>
        <StatRow
          color={typeColor(job.type)}
          icon={typeIcon(job.type)}
          caption={job.type ? typeName(job.type) : t('field.type')}
          value={job.species ? words.title : t('detail.noSpecies')}
          detail={
            findSpecies(catalogue, job.type, job.species)?.scientificName ??
            undefined
          }
        />
        <StatRow
          tone={job.severity ? SEVERITY_TONES[job.severity] : 'muted'}
          icon="gauge-high"
          caption={t('field.severity')}
          value={words.severity}
        />
        <StatRow
          icon="calendar-day"
          caption={t('field.date')}
          value={words.date}
          detail={
            job.publishedAt
              ? t('detail.publishedAt', { at: formatInstant(job.publishedAt) })
              : undefined
          }
        />
        <StatRow
          icon="user"
          caption={t('field.inspector')}
          value={words.inspector}
        />
      </Section>
      {detailIds.length > 0 && (
        <Section title={t('detail.typeDetails', { type: typeName(job.type) })}>
          {detailIds.map(detailRow)}
        </Section>
      )}
    </>
  );
}
