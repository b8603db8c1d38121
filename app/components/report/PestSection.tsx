import { findReportType, SEVERITIES } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { Field, FilterPills, Text } from '../controls';
import FormSection from './FormSection';
import { useEditReport, useReport } from './reportContext';
import SpeciesField from './SpeciesField';
import TypeField from './TypeField';

export default function PestSection({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { catalogue } = useCatalogue();
  const edit = useEditReport();
  const [type, severity, severityError] = useReport(
    (fields, problems) =>
      [fields.type, fields.severity, problems.severity] as const,
  );

  return (
    <FormSection title={t('section.pest')}>
      <TypeField jobId={jobId} />
      {type === null ? (
        <Field label={t('field.species')}>
          <Text variant="caption" tone="muted">
            {t('species.typeFirst')}
          </Text>
        </Field>
      ) : (
        <SpeciesField
          key={type}
          type={type}
          list={findReportType(catalogue, type)?.species ?? []}
        />
      )}
      <Field label={t('field.severity')} error={severityError}>
        <FilterPills
          wrap
          label={t('field.severity')}
          options={SEVERITIES.map(value => ({
            value,
            label: t(`common:severity.${value}`),
          }))}
          value={severity}
          onChange={next => edit({ severity: next })}
        />
      </Field>
    </FormSection>
  );
}
