import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../controls';
import { useEditReport, useReport } from './reportContext';

export default function JobDateField(): ReactElement {
  const { t } = useTranslation('report');
  const edit = useEditReport();
  const [jobDate, error] = useReport(
    (fields, problems) => [fields.jobDate, problems.jobDate] as const,
  );
  // No maximum: a wheel that springs back explains less than the message does.
  return (
    <DateField
      label={t('field.jobDate')}
      value={jobDate}
      error={error}
      onChange={next => edit({ jobDate: next })}
    />
  );
}
