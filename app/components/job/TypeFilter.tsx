import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { Field, FilterPills } from '../controls';

interface Props {
  value: string | undefined;
  onChange: (type: string | undefined) => void;
}

export default function TypeFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const { catalogue } = useCatalogue();
  return (
    <Field label={t('field.type')}>
      <FilterPills
        label={t('field.type')}
        value={value ?? null}
        options={[
          { value: null, label: t('filter.allTypes') },
          ...catalogue.types.map(({ id, name, icon }) => ({
            value: id,
            label: name,
            icon,
          })),
        ]}
        onChange={type => onChange(type ?? undefined)}
      />
    </Field>
  );
}
