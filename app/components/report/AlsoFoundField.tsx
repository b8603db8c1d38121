import { allSpecies } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/catalogue';
import { Field, MultiPills } from '../controls';
import { useEditReport, useReport } from './reportContext';
import SpeciesSearch from './SpeciesSearch';
import { useRecentValues } from './useRecentValues';

const SHORTCUTS = 3;

export default function AlsoFoundField(): ReactElement {
  const { t } = useTranslation('report');
  const { catalogue, speciesName } = useCatalogue();
  const edit = useEditReport();
  const { type, species, alsoFound, error } = useReport((fields, problems) => ({
    type: fields.type,
    species: fields.species,
    alsoFound: fields.alsoFound,
    error: problems.alsoFound,
  }));
  const shortcuts = useRecentValues(job => job.alsoFound)
    .filter(id => id !== species)
    .slice(0, SHORTCUTS);
  const options = [...new Set([...shortcuts, ...alsoFound])].map(id => ({
    value: id,
    label: speciesName(type, id),
  }));

  return (
    <Field
      label={t('field.alsoFound')}
      hint={t('hint.alsoFound')}
      error={error}
    >
      {options.length > 0 && (
        <MultiPills
          wrap
          label={t('field.alsoFound')}
          options={options}
          values={alsoFound}
          onChange={ids => edit({ alsoFound: ids })}
        />
      )}
      <SpeciesSearch
        label={t('species.searchMore')}
        list={allSpecies(catalogue).filter(({ id }) => id !== species)}
        chosen={alsoFound}
        onPick={id => edit({ alsoFound: [...new Set([...alsoFound, id])] })}
      />
    </Field>
  );
}
