import { findReportType } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import DetailInput from './DetailInput';
import FormSection from './FormSection';
import { useReport } from './reportContext';

export default function DetailsSection(): ReactElement | null {
  const { t } = useTranslation('report');
  const { catalogue, typeName } = useCatalogue();
  const type = useReport(fields => fields.type);
  const asked = findReportType(catalogue, type)?.fields ?? [];
  const ids = useReport(({ details, nothingFound }) => [
    ...new Set([
      ...(nothingFound ? [] : asked).map(({ id }) => id),
      ...Object.keys(details).sort(),
    ]),
  ]);
  if (type === null || ids.length === 0) return null;

  return (
    <FormSection title={t('section.details', { type: typeName(type) })}>
      {ids.map(id => (
        <DetailInput key={id} type={type} id={id} />
      ))}
    </FormSection>
  );
}
