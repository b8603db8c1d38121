import { SEVERITIES } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FilterPills, Text } from '../controls';
import AlsoFoundField from './AlsoFoundField';
import FireAntNotice from './FireAntNotice';
import Folded from './Folded';
import FormSection from './FormSection';
import { useEditReport, useReport } from './reportContext';
import ReportText from './ReportText';
import SpeciesField from './SpeciesField';
import TypeField from './TypeField';

export default function PestSection({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const edit = useEditReport();
  const { type, species, nothingFound, alsoFound, severity, severityError } =
    useReport((fields, problems) => ({
      type: fields.type,
      species: fields.species,
      nothingFound: fields.nothingFound,
      alsoFound: fields.alsoFound,
      severity: fields.severity,
      severityError: problems.severity,
    }));
  const otherIsInvalid = useReport((_, problems) => !!problems.otherSpecies);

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
        <SpeciesField key={type} type={type} jobId={jobId} />
      )}
      {!nothingFound && (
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
      )}
      {(type !== null || alsoFound.length > 0) && (
        <Folded label={t('field.alsoFound')} filled={alsoFound.length > 0}>
          <AlsoFoundField />
        </Folded>
      )}
      {([species, ...alsoFound].includes('other') || otherIsInvalid) && (
        <ReportText name="otherSpecies" />
      )}
      <FireAntNotice species={species} alsoFound={alsoFound} />
    </FormSection>
  );
}
