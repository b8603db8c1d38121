import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { Field, FilterPills, TextField, type Option } from '../controls';
import { detailField } from './detailFields';
import { useEditReport, useReport } from './reportContext';

interface Props {
  type: string;
  id: string;
}

export default function DetailInput({ type, id }: Props): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { catalogue } = useCatalogue();
  const edit = useEditReport();
  const [value, error] = useReport(
    (fields, problems) =>
      [fields.details[id] ?? null, problems[`details.${id}`]] as const,
  );
  const { label, kind, options } = detailField(
    catalogue,
    { type, details: { [id]: value ?? '' } },
    id,
  );

  const change = (next: string | boolean | null): void => {
    if (next !== null)
      edit(({ details }) => ({ details: { ...details, [id]: next } }));
  };
  const text = typeof value === 'string' ? value : '';

  if (kind === 'text' && options.length === 0)
    return (
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={change}
      />
    );

  const choices: Option<string | boolean | null>[] =
    kind === 'boolean'
      ? [
          { value: true, label: t('common:yes') },
          { value: false, label: t('common:no') },
        ]
      : options.map(option => ({
          value: kind === 'text' ? option.label : option.id,
          label: option.label,
        }));

  return (
    <Field label={label} error={error}>
      <FilterPills
        wrap
        label={label}
        options={choices}
        value={value}
        onChange={change}
      />
      {kind === 'text' && (
        <TextField
          label={t('details.typed', { label })}
          value={text}
          onChangeText={change}
        />
      )}
    </Field>
  );
}
