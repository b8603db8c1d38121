import type { FieldErrors, JobFields } from '@pestwatch/contract';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { sentence } from '../../locales';
import type { UnseenChanges } from '../../sync/localJob';
import { formatDay } from '../../locales/dates';
import { isEntry, partAt, splitEntry, type Part } from '../../sync/merge';
import { pointLabel } from '../job/pointLabel';
import { detailField } from './detailFields';

interface PartWords {
  labelOf(part: Part, fields: JobFields): string;
  /** Empty when the part is. */
  valueOf(part: Part, fields: JobFields): string;
  /** One line a problem, for showing away from the fields. Each names its field. */
  describeProblems(problems: FieldErrors, fields: JobFields): string;
  describeChanges(changes: UnseenChanges, fields: JobFields): string;
}

const joined = (lines: (string | null)[]): string =>
  lines.filter(Boolean).join('\n');

export function usePartWords(): PartWords {
  const { t } = useTranslation(['report', 'common']);
  const { catalogue, typeName, speciesName } = useCatalogue();

  function labelOf(part: Part, fields: JobFields): string {
    if (!isEntry(part)) return t(`field.${part}`);
    const [record, id] = splitEntry(part);
    const treatment =
      record === 'treatmentRecord' &&
      catalogue.treatmentFields.find(field => field.id === id);
    return (treatment || detailField(catalogue, fields, id)).label;
  }

  function detailValue(id: string, fields: JobFields): string {
    const value = fields.details[id] ?? '';
    if (typeof value === 'boolean')
      return t(value ? 'common:yes' : 'common:no');
    const { kind, options } = detailField(catalogue, fields, id);
    const option = options.find(entry => entry.id === value);
    return kind === 'choice' && option ? option.label : value;
  }

  function valueOf(part: Part, fields: JobFields): string {
    if (isEntry(part)) {
      const [record, id] = splitEntry(part);
      return record === 'details'
        ? detailValue(id, fields)
        : (fields.treatmentRecord[id] ?? '');
    }
    const { type, species, severity, jobDate, address, lat, lng } = fields;
    switch (part) {
      case 'pest':
        return joined([
          type && typeName(type),
          valueOf('species', fields),
          ...Object.keys(fields.details).map(
            id =>
              `${labelOf(`details.${id}`, fields)}: ${detailValue(id, fields)}`,
          ),
        ]);
      case 'species':
        if (fields.nothingFound) return t('field.nothingFound');
        return species ? speciesName(type, species) : '';
      case 'severity':
        return severity ? t(`common:severity.${severity}`) : '';
      case 'jobDate':
        return jobDate ? formatDay(jobDate) : '';
      case 'place':
        return joined([
          address,
          lat === null || lng === null ? null : pointLabel({ lat, lng }),
        ]);
      case 'alsoFound':
        return fields.alsoFound.map(id => speciesName(type, id)).join(', ');
      case 'followUpOf':
        return fields.followUpOf ? t('common:yes') : '';
      case 'client':
      case 'otherSpecies':
      case 'notes':
        return fields[part];
    }
  }

  const describeProblems = (problems: FieldErrors, fields: JobFields): string =>
    joined(
      Object.entries(problems).map(([path, problem]) =>
        t('form.problem', {
          field: labelOf(partAt(path), fields),
          problem: sentence(problem),
        }),
      ),
    );

  function describeChanges(changes: UnseenChanges, fields: JobFields): string {
    const { status, parts, filesAdded, filesRemoved } = changes;
    const list = [
      ...parts.map(part => labelOf(part, fields)),
      filesAdded > 0 && t('changed.filesAdded', { count: filesAdded }),
      filesRemoved > 0 && t('changed.filesRemoved', { count: filesRemoved }),
    ].filter(Boolean);
    return joined([
      status && t(`changed.status.${status}`),
      list.length > 0 ? t('changed.list', { list: list.join(', ') }) : null,
    ]);
  }

  return { labelOf, valueOf, describeProblems, describeChanges };
}
