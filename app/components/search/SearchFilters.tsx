import { SEARCH_PERIOD_DAYS } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FilterPills } from '../controls';
import TypeFilter from '../job/TypeFilter';

export interface SearchChoices {
  radiusKm: number;
  type?: string;
  days: number;
}

interface Props {
  choices: SearchChoices;
  onChange: (choices: SearchChoices) => void;
}

export const RADII_KM = [1, 2, 5, 10, 25];

export default function SearchFilters({
  choices,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  return (
    <>
      <Field label={t('radius')}>
        <FilterPills
          label={t('radius')}
          value={choices.radiusKm}
          options={RADII_KM.map(value => ({
            value,
            label: t('common:km', { value }),
          }))}
          onChange={radiusKm => onChange({ ...choices, radiusKm })}
        />
      </Field>
      <TypeFilter
        value={choices.type}
        onChange={type => onChange({ ...choices, type })}
      />
      <Field label={t('period')}>
        <FilterPills<number>
          label={t('period')}
          value={choices.days}
          options={SEARCH_PERIOD_DAYS.map(days => ({
            value: days,
            label: t('days', { days }),
          }))}
          onChange={days => onChange({ ...choices, days })}
        />
      </Field>
    </>
  );
}
