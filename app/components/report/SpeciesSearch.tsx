import { searchSpecies, type Species } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, RevealTogether, SearchBox, Text } from '../controls';
import SpeciesRow from './SpeciesRow';

interface Props {
  label: string;
  list: Species[];
  chosen: (string | null)[];
  /** Also offers the whole list. */
  browsable?: boolean;
  onPick(id: string): void;
}

export default function SpeciesSearch({
  label,
  list,
  chosen,
  browsable,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation('report');
  const [typed, setTyped] = useState('');
  const [browsing, setBrowsing] = useState(false);
  const searching = typed.trim() !== '';
  const found = searching || browsing ? searchSpecies(list, typed) : [];

  function pick(id: string): void {
    onPick(id);
    setTyped('');
    setBrowsing(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <RevealTogether offer={searching && `${found.length}`} gap={4}>
        <SearchBox
          label={label}
          placeholder={label}
          value={typed}
          onChangeText={setTyped}
        />
        {found.map(entry => (
          <SpeciesRow
            key={entry.id}
            species={entry}
            chosen={chosen.includes(entry.id)}
            onPress={() => pick(entry.id)}
          />
        ))}
        {searching && found.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('species.none')}
          </Text>
        )}
      </RevealTogether>
      {!!browsable && !searching && (
        <Button
          variant="link"
          label={
            browsing
              ? t('species.fewer')
              : t('species.all', { count: list.length })
          }
          onPress={() => setBrowsing(!browsing)}
        />
      )}
    </>
  );
}
