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
  const { t } = useTranslation(['jobs', 'common', 'report']);
  const { catalogue, typeName, typeIcon, typeColor } = useCatalogue();
  const words = useJobWords(job);
  const fields = findReportType(catalogue, job.type)?.fields ?? [];
  // Only a draft that is on its way to being published shows what it still lacks.
  const showsGaps = job.status === 'draft' && !job.nothingFound;
  // Details that this app's catalogue lacks are still shown, under their ids.
  const detailIds = [
    ...new Set([...fields.map(field => field.id), ...Object.keys(job.details)]),
  ].filter(id => showsGaps || (job.details[id] ?? '') !== '');
  const treatment = catalogue.treatmentFields.filter(({ id }) =>
    job.treatmentRecord[id]?.trim(),
  );

  function finding(): string {
    if (job.nothingFound) return t('report:field.nothingFound');
    if (job.species) return words.species;
    return t(showsGaps ? 'detail.noSpecies' : 'detail.speciesNotRecorded');
  }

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
      <Section
        title={t(job.followUpOf ? 'report:field.followUpOf' : 'detail.report')}
      >
        {!!job.client.trim() && (
          <StatRow
            icon="address-card"
            caption={t('report:field.client')}
            value={job.client}
          />
        )}
        <StatRow
          color={typeColor(job.type)}
          icon={typeIcon(job.type)}
          caption={job.type ? typeName(job.type) : t('field.type')}
          value={finding()}
          detail={
            findSpecies(catalogue, job.type, job.species)?.scientificName ??
            undefined
          }
        />
        {!!words.alsoFound && (
          <StatRow
            icon="bugs"
            caption={t('report:field.alsoFound')}
            value={words.alsoFound}
          />
        )}
        {(!!job.severity || showsGaps) && (
          <StatRow
            tone={job.severity ? SEVERITY_TONES[job.severity] : 'muted'}
            icon="gauge-high"
            caption={t('field.severity')}
            value={words.severity}
          />
        )}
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
      {treatment.length > 0 && (
        <Section title={t('report:section.treatment')}>
          {treatment.map(({ id, label }) => (
            <StatRow
              key={id}
              caption={label}
              value={job.treatmentRecord[id] ?? ''}
            />
          ))}
        </Section>
      )}
    </>
  );
}
