import type { Place } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { isUnreachable } from '../../api/errors';
import { ErrorNotice, Notice, Text } from '../controls';
import SuggestionRow from './SuggestionRow';
import { useSteadyCallback } from './useSteadyCallback';
import type { Suggestions } from './useSuggestions';

const ICONS = { address: 'house', street: 'road', suburb: 'map' };
const MOST_SHOWN = 6;

interface Props {
  suggestions: Suggestions;
  /** A suburb will do, so its rows carry no warning. */
  suburbIsEnough: boolean;
  noMatchHint: string;
  onPick: (place: Place) => void;
}

export default function SuggestionList({
  suggestions: { places, areCoordinates, noMatch, error, retry },
  suburbIsEnough,
  noMatchHint,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation(['places', 'common']);
  const pick = useSteadyCallback((place: Place) => {
    Keyboard.dismiss();
    onPick(place);
  });

  function wordsFor({ label, precision }: Place): [string, string] {
    if (areCoordinates) return [t('search.useCoordinates'), label];
    if (precision === 'suburb' && suburbIsEnough) {
      return [label, t('search.suburb')];
    }
    return [label, t(`precision.${precision}`)];
  }

  if (isUnreachable(error)) {
    return (
      <Notice
        tone="warning"
        icon="wifi"
        message={t('search.offline')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  if (error) return <ErrorNotice error={error} onRetry={retry} />;
  if (noMatch) {
    return (
      <Text role="status" variant="caption" tone="muted">
        {noMatchHint}
      </Text>
    );
  }
  if (places.length === 0) return null;

  return (
    <View role="group" aria-label={t('search.suggestions')} style={styles.list}>
      {places.slice(0, MOST_SHOWN).map(place => {
        const [title, detail] = wordsFor(place);
        return (
          <SuggestionRow
            key={`${place.label} ${place.lat} ${place.lng}`}
            icon={areCoordinates ? 'crosshairs' : ICONS[place.precision]}
            title={title}
            detail={detail}
            place={place}
            onPick={pick}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 4 } });
