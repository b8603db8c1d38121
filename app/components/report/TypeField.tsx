import { findReportType, type JobFields } from '@pestwatch/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { useJobQueue } from '../../store/jobQueue';
import { Field, FilterPills } from '../controls';
import { useEditReport, useReport } from './reportContext';

type OfType = Pick<JobFields, 'species' | 'details'>;

export default function TypeField({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('report');
  const { catalogue, typeName, typeIcon } = useCatalogue();
  const queue = useJobQueue();
  const edit = useEditReport();
  const [type, error] = useReport(
    (fields, problems) => [fields.type, problems.type] as const,
  );
  // Switching back to a type restores its answers.
  const setAside = useRef(new Map<string | null, OfType>()).current;

  const unknown = [...new Set([type, ...setAside.keys()])].filter(
    (id): id is string => id !== null && !findReportType(catalogue, id),
  );
  const options = [...catalogue.types.map(({ id }) => id), ...unknown].map(
    id => ({ value: id, label: typeName(id), icon: typeIcon(id) }),
  );

  const change = (next: string | null): void =>
    edit(({ type: last, species, details }) => {
      setAside.set(last, { species, details });
      const saved = queue.get(jobId)?.queued.edit.fields;
      const answers =
        setAside.get(next) ?? (saved?.type === next ? saved : null);
      return {
        type: next,
        species: answers?.species ?? null,
        details: answers?.details ?? {},
      };
    });

  return (
    <Field label={t('field.type')} error={error}>
      <FilterPills
        wrap
        label={t('field.type')}
        options={options}
        value={type}
        onChange={change}
      />
    </Field>
  );
}
