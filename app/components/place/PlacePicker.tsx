import { LIMITS, type Point } from '@pestwatch/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import {
  Button,
  IconButton,
  Notice,
  RevealTogether,
  Spinner,
  TextField,
} from '../controls';
import CurrentPositionButton from './CurrentPositionButton';
import type { PickedPlace } from './pickedPlace';
import PinEditor from './PinEditor';
import PinPreview from './PinPreview';
import SuggestionList from './SuggestionList';
import { usePlacePicking } from './usePlacePicking';
import { useSteadyCallback } from './useSteadyCallback';

interface Props {
  value: PickedPlace;
  onChange: (next: PickedPlace) => void;
  label?: string;
  error?: string | null;
  /** Hands out a suburb's middle as the point, with no pin to confirm. */
  suburbIsEnough?: boolean;
  radiusKm?: number;
  /** The report type, which colours the pin. */
  type?: string | null;
}

/** An address and its point, from a suggestion, the current position, coordinates or a pin on the map. */
export default function PlacePicker({
  value,
  onChange,
  label,
  error,
  suburbIsEnough = false,
  radiusKm,
  type,
}: Props): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { colors } = useTheme();
  const [editingPin, setEditingPin] = useState(false);
  const [focused, setFocused] = useState(false);
  const picking = usePlacePicking(value, onChange, suburbIsEnough);
  const { suggestions, typing, source, unconfirmed, earlierPin, pinStayed } =
    picking;
  const { places, noMatch, error: failure } = suggestions;
  const { address, point } = value;
  const guess = !typing && !suburbIsEnough && unconfirmed?.source;
  // With a pin in place, neither a vague address nor a failed look-up is a problem.
  const doubt = guess && (!point || guess.kind === 'position') && guess;
  const suggesting = typing && (!point || places.length > 0);
  // A late answer must not scroll the form away from another field.
  const offer = focused && typing && `${places.length} ${noMatch} ${!!failure}`;
  const takePosition = useSteadyCallback((fix: Point, accuracyM: number) =>
    picking.setPoint({ point: fix, source: { kind: 'position', accuracyM } }),
  );
  const editPin = useCallback((): void => {
    Keyboard.dismiss();
    setEditingPin(true);
  }, []);

  return (
    <View style={styles.picker}>
      <RevealTogether offer={offer} gap={space.inner}>
        <TextField
          label={label ?? t('picker.label')}
          placeholder={t(
            suburbIsEnough ? 'search.suburb' : 'picker.placeholder',
          )}
          icon="location-dot"
          value={address}
          onChangeText={picking.type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          error={error}
          maxLength={LIMITS.addressChars}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            <>
              {typing && suggestions.fetching && (
                <Spinner color={colors.muted} />
              )}
              {address !== '' && (
                <IconButton
                  icon="xmark"
                  tone="muted"
                  label={t('common:clear')}
                  onPress={() => picking.type('')}
                />
              )}
            </>
          }
        />
        {pinStayed && <Notice icon="map-pin" message={t('picker.pinStayed')} />}
        {suggesting && (
          <SuggestionList
            suggestions={suggestions}
            suburbIsEnough={suburbIsEnough}
            noMatchHint={t('picker.noMatch')}
            onPick={picking.pick}
          />
        )}
        {doubt && (
          <Notice
            tone="warning"
            title={t(
              doubt.kind === 'position'
                ? 'picker.roughFix'
                : 'precision.suburb',
            )}
            message={t(
              doubt.kind === 'position'
                ? 'picker.roughFixHelp'
                : 'picker.suburbOnlyHelp',
            )}
          />
        )}
        {earlierPin && (
          <Notice
            message={t('picker.askAgain')}
            action={{
              label: t('picker.keepPin'),
              onPress: () =>
                picking.setPoint({
                  point: earlierPin,
                  source: { kind: 'pin' },
                }),
            }}
          />
        )}
      </RevealTogether>
      {point && (
        <PinPreview
          point={point}
          source={source}
          radiusKm={radiusKm}
          type={type}
          onEdit={editPin}
        />
      )}
      <CurrentPositionButton onPosition={takePosition} />
      {!point && (
        <Button
          compact
          variant="outline"
          icon="map-pin"
          label={t('picker.placePin')}
          onPress={editPin}
        />
      )}
      {editingPin && (
        <PinEditor
          start={point ?? unconfirmed?.point}
          isRough={!point}
          onDismiss={() => setEditingPin(false)}
          onConfirm={pin => {
            setEditingPin(false);
            picking.setPoint({ point: pin, source: { kind: 'pin' } });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.inner } });
