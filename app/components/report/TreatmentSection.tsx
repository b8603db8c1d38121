import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import Folded from './Folded';
import FormSection from './FormSection';
import { useReport } from './reportContext';
import TreatmentInput from './TreatmentInput';

export default function TreatmentSection(): ReactElement {
  const { t } = useTranslation('report');
  const { catalogue } = useCatalogue();
  const filled = useReport(
    fields => Object.keys(fields.treatmentRecord).length > 0,
  );
  return (
    <Folded label={t('section.treatment')} filled={filled}>
      <FormSection title={t('section.treatment')}>
        {catalogue.treatmentFields.map(field => (
          <TreatmentInput key={field.id} {...field} />
        ))}
      </FormSection>
    </Folded>
  );
}
