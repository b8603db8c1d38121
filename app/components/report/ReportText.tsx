import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../controls';
import { useEditReport, useReport } from './reportContext';

interface Props {
  name: 'client' | 'otherSpecies';
}

/** One private line of text. */
export default function ReportText({ name }: Props): ReactElement {
  const { t } = useTranslation('report');
  const edit = useEditReport();
  const [value, error] = useReport(
    (fields, problems) => [fields[name], problems[name]] as const,
  );
  return (
    <TextField
      label={t(`field.${name}`)}
      hint={t(`hint.${name}`)}
      autoComplete="off"
      value={value}
      error={error}
      onChangeText={text => edit({ [name]: text })}
    />
  );
}
