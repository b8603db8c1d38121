import {
  allSpecies,
  formatDay,
  type ChangedValue,
  type JobChange,
} from '@pestwatch/contract';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { sentence } from '../../locales';

/** What happened, and for a field its values. An empty value is null. */
export interface ChangeWords {
  title: string;
  values?: { was: string | null; now: string | null };
}

/** Words a change. A field that this app does not know shows under its id. */
export function useChangeWords(): (change: JobChange) => ChangeWords {
  const { t } = useTranslation(['records', 'report', 'common']);
  const { catalogue, typeName } = useCatalogue();
  const detailAt = (field: string) =>
    catalogue.types
      .flatMap(type => type.fields)
      .find(({ id }) => field === `details.${id}`);

  function labelOf(field: string): string {
    const entry =
      detailAt(field) ??
      catalogue.treatmentFields.find(
        ({ id }) => field === `treatmentRecord.${id}`,
      );
    return entry
      ? sentence(entry.label)
      : t(`history.field.${field}`, { defaultValue: field });
  }

  function textOf(field: string, value: ChangedValue): string | null {
    if (value === null) return null;
    if (typeof value === 'boolean')
      return t(value ? 'common:yes' : 'common:no');
    if (Array.isArray(value))
      return value.map(id => textOf('species', id)).join(', ');
    const detail = detailAt(field);
    if (detail?.kind === 'choice')
      return sentence(
        detail.options.find(({ id }) => id === value)?.label ?? value,
      );
    switch (field) {
      case 'type':
        return typeName(value);
      case 'species':
        return sentence(
          allSpecies(catalogue).find(({ id }) => id === value)?.name ?? value,
        );
      case 'severity':
        return t(`common:severity.${value}`, { defaultValue: value });
      case 'jobDate':
        return formatDay(value);
      case 'followUpOf':
        return t('common:yes');
      default:
        return value;
    }
  }

  return ({ field, from, to }) => {
    if (field === 'file') {
      const name = String(to ?? from);
      return {
        title: t(to === null ? 'history.removed' : 'history.added', { name }),
      };
    }
    if (field === 'status') {
      const move =
        from === 'draft' && to === 'archived' ? 'private' : String(to);
      return { title: t(`history.status.${move}`, { defaultValue: move }) };
    }
    return {
      title: labelOf(field),
      values: { was: textOf(field, from), now: textOf(field, to) },
    };
  };
}
