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
import type { EarlierPlace, PickedPlace } from './pickedPlace';
import PickerNotices from './PickerNotices';
import PinEditor from './PinEditor';
import PinPreview from './PinPreview';
import StreetOffer from './StreetOffer';
import SuggestionList from './SuggestionList';
import SuggestionRow from './SuggestionRow';
import { usePlacePicking } from './usePlacePicking';
import { useSteadyCallback } from './useSteadyCallback';
import { useSubmitBest } from './useSubmitBest';

/** An alarm this wide still covers a house that is far from its suburb's centre. */
const ROUGH_ALARM_KM = 2;

interface Props {
  value: PickedPlace;
  onChange: (next: PickedPlace) => void;
  label?: string;
  error?: string | null;
  /** Picking a suburb sets its centre as the point, with no pin to confirm. */
  suburbIsEnough?: boolean;
  /** The alarm or service area to draw. */
  radiusKm?: number;
  /** The report type, which colours the pin. */
  type?: string | null;
  /** Matches of the typed address among the user's own places, offered first. */
  earlierPlaces?: EarlierPlace[];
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
  earlierPlaces = [],
}: Props): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { colors } = useTheme();
  const [editingPin, setEditingPin] = useState(false);
  const [focused, setFocused] = useState(false);
  const allowsCentre = suburbIsEnough || (radiusKm ?? 0) >= ROUGH_ALARM_KM;
  const picking = usePlacePicking(value, onChange, {
    suburbIsEnough,
    allowsCentre,
  });
  const { suggestions, typing, source, unconfirmed, pinStayed, far } = picking;
  const { places, noMatch, error: failure } = suggestions;
  const { address, point } = value;
  const earlier = typing ? earlierPlaces : [];
  // With a pin set or on offer, neither a vague address nor a failed look-up is a problem.
  const suggesting =
    typing && (places.length > 0 || (!point && earlier.length === 0));
  // A late answer must not scroll the form away from another field.
  const offer =
    focused &&
    typing &&
    `${earlier.length} ${places.length} ${noMatch} ${!!failure}`;
  const lacksAddress = !suburbIsEnough && (!address.trim() || (far && !typing));
  const pickBest = useSubmitBest(address, suggestions, picking.pick);
  const takePosition = useSteadyCallback(
    (fix: Point, accuracyM: number) =>
      void picking.setPoint({
        point: fix,
        source: { kind: 'position', accuracyM },
      }),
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
          onSubmitEditing={typing && !point ? pickBest : undefined}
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
        {earlier.map(place => (
          <SuggestionRow
            key={`${place.address} ${place.point.lat} ${place.point.lng}`}
            icon="clock-rotate-left"
            title={place.address}
            detail={place.detail}
            place={place}
            onPick={() => {
              Keyboard.dismiss();
              picking.pickEarlier(place);
            }}
          />
        ))}
        {point && lacksAddress && (
          <StreetOffer pin={point} onPick={picking.nameThePin} />
        )}
        {suggesting && (
          <SuggestionList
            suggestions={suggestions}
            suburbIsEnough={suburbIsEnough}
            noMatchHint={t('picker.noMatch')}
            onPick={picking.pick}
          />
        )}
        <PickerNotices
          picking={picking}
          hasPin={!!point}
          allowsCentre={allowsCentre}
        />
      </RevealTogether>
      {point && (
        <PinPreview
          point={point}
          source={source}
          farKm={far?.km}
          farFrom={far?.place}
          suburbIsEnough={suburbIsEnough}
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
          isRough={!point || source.kind === 'suburb'}
          onDismiss={() => setEditingPin(false)}
          onConfirm={pin => {
            setEditingPin(false);
            void picking.setPoint({ point: pin, source: { kind: 'pin' } });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.inner } });
