import { searchSpecies, type Species } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCatalogue } from '../../api/catalogue';
import { rememberSpecies, useRecentSpecies } from '../../store/recentSpecies';
import { useMe } from '../../store/session';
import {
  Button,
  Field,
  FilterPills,
  RevealTogether,
  SearchBox,
  Text,
} from '../controls';
import { useEditReport, useReport } from './reportContext';
import SpeciesRow from './SpeciesRow';

const SHORTCUTS = 3;

interface Props {
  type: string;
  list: Species[];
}

export default function SpeciesField({ type, list }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { speciesName } = useCatalogue();
  const edit = useEditReport();
  const [species, error] = useReport(
    (fields, problems) => [fields.species, problems.species] as const,
  );
  const listKey = `${useMe().user.id}/${type}`;
  // Read once, so that the shortcuts do not move under the finger.
  const [recent] = useState(
    () => useRecentSpecies.getState().chosen[listKey] ?? [],
  );
  const [typed, setTyped] = useState('');
  const [browsing, setBrowsing] = useState(false);

  const ids = list.map(({ id }) => id);
  const likely = [...recent.filter(id => ids.includes(id)), ...ids];
  const shortcuts = new Set([...new Set(likely)].slice(0, SHORTCUTS));
  if (species !== null) shortcuts.add(species);
  const searching = typed.trim() !== '';
  const found = searching || browsing ? searchSpecies(list, typed) : [];

  const pick = (id: string | null): void => {
    edit({ species: id });
    if (id) rememberSpecies(listKey, id);
    setTyped('');
    setBrowsing(false);
    Keyboard.dismiss();
  };

  return (
    <Field label={t('field.species')} error={error}>
      <FilterPills
        wrap
        label={t('field.species')}
        options={[...shortcuts].map(id => ({
          value: id,
          label: speciesName(type, id),
        }))}
        value={species}
        onChange={pick}
      />
      <RevealTogether offer={searching && `${found.length}`} gap={4}>
        <SearchBox
          label={t('species.search')}
          placeholder={t('species.search')}
          value={typed}
          onChangeText={setTyped}
        />
        {found.map(entry => (
          <SpeciesRow
            key={entry.id}
            species={entry}
            chosen={entry.id === species}
            onPress={() => pick(entry.id)}
          />
        ))}
        {searching && found.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('species.none')}
          </Text>
        )}
      </RevealTogether>
      {!searching && list.length > SHORTCUTS && (
        <Button
          variant="link"
          compact
          label={
            browsing
              ? t('species.fewer')
              : t('species.all', { count: list.length })
          }
          onPress={() => setBrowsing(!browsing)}
        />
      )}
    </Field>
  );
}
