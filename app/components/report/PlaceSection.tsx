import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Folded from './Folded';
import FormSection from './FormSection';
import PlaceField from './PlaceField';
import { useReport } from './reportContext';
import ReportText from './ReportText';

export default function PlaceSection(): ReactElement {
  const { t } = useTranslation('report');
  const hasClient = useReport(fields => fields.client !== '');
  return (
    <FormSection title={t('section.place')}>
      <PlaceField />
      <Folded label={t('field.client')} filled={hasClient}>
        <ReportText name="client" />
      </Folded>
    </FormSection>
  );
}
