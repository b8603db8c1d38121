import { LIMITS, type Place } from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { FieldError, SearchBox } from '../controls';
import SuggestionList from './SuggestionList';
import { useSubmitBest } from './useSubmitBest';
import { useSuggestions } from './useSuggestions';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  onPick: (place: Place) => void;
  label?: string;
  error?: string;
}

/** A search pill with suggestions, for when any place will do and no pin is needed. */
export default function AddressSearch({
  value,
  onChangeText,
  onPick,
  label,
  error,
}: Props): ReactElement {
  const { t } = useTranslation('places');
  // Text that the screen put there, such as a chosen place's label, gets no suggestions.
  const [typed, setTyped] = useState('');
  const suggestions = useSuggestions(typed === value ? typed : '');

  function pick(place: Place): void {
    setTyped('');
    onPick(place);
  }

  const pickBest = useSubmitBest(value, suggestions, pick);

  return (
    <View style={styles.search}>
      <SearchBox
        label={label ?? t('search.label')}
        value={value}
        maxLength={LIMITS.addressChars}
        busy={suggestions.busy}
        invalid={!!error}
        onChangeText={text => {
          setTyped(text);
          onChangeText(text);
        }}
        onSubmitEditing={pickBest}
      />
      <FieldError message={error} />
      <SuggestionList
        suggestions={suggestions}
        suburbIsEnough
        noMatchHint={t('search.noMatch')}
        onPick={pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: space.inner } });
