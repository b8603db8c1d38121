import {
  formatCoordinates,
  hasStreets,
  parseCoordinates,
  type Point,
} from '@pestwatch/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTileInfo } from '../../api/tiles';
import { space, TOUCH, useTheme } from '../../theme';
import { Button, IconButton, Notice, Text, TextField } from '../controls';
import Overlay from '../controls/Overlay';
import MapCanvas from '../map/MapCanvas';
import CurrentPositionButton from './CurrentPositionButton';
import { AUSTRALIA } from './pickedPlace';
import { useNearby } from './useNearby';

const SUBURB_SPAN_KM = 2;
const DISTRICT_SPAN_KM = 15;

interface Props {
  /** Where the pin starts. Without it there is no pin until the user places one. */
  start: Point | undefined;
  /** The start is only somewhere in the suburb. */
  isRough: boolean;
  onConfirm: (point: Point) => void;
  onDismiss: () => void;
}

/** A map of the whole screen, so that moving it never fights a form's scrolling. */
export default function PinEditor({
  start,
  isRough,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const nearby = useNearby();
  const { data: tiles } = useTileInfo();
  const [frame, setFrame] = useState<{ centre: Point; spanKm?: number }>(() => {
    if (!start) {
      return nearby ? { centre: nearby, spanKm: DISTRICT_SPAN_KM } : AUSTRALIA;
    }
    return { centre: start, spanKm: isRough ? SUBURB_SPAN_KM : undefined };
  });
  // The field is the pin: a drag writes to it, and what is typed in it moves the pin.
  const [text, setText] = useState(start ? formatCoordinates(start) : '');
  const [pin, setPin] = useState(start ?? null);
  const [refused, setRefused] = useState(false);
  const streets = !!tiles && hasStreets(tiles, pin ?? frame.centre);

  function place(point: Point): void {
    setPin(point);
    setText(formatCoordinates(point));
  }

  function type(typed: string): void {
    const point = parseCoordinates(typed);
    setText(typed);
    setPin(point);
    setRefused(false);
    if (point) setFrame({ centre: point });
  }

  const problem = t(text ? 'editor.badCoordinates' : 'editor.noPin');
  return (
    <Overlay label={t('editor.title')} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.page, { backgroundColor: colors.page }]}
      >
        <View
          style={[
            styles.header,
            { backgroundColor: colors.card, paddingTop: insets.top + 4 },
          ]}
        >
          <IconButton
            icon="xmark"
            label={t('common:cancel')}
            onPress={onDismiss}
          />
          <Text role="heading" variant="title" center style={styles.title}>
            {t('editor.title')}
          </Text>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.top}
          contentContainerStyle={styles.ways}
        >
          {!streets && <Notice message={t('editor.noStreets')} />}
          <CurrentPositionButton
            onPosition={point => {
              place(point);
              setFrame({ centre: point });
            }}
          />
          <TextField
            label={t('editor.coordinates')}
            placeholder={t('editor.example')}
            icon="crosshairs"
            value={text}
            onChangeText={type}
            error={refused && !pin ? problem : null}
            hint={t('editor.hint')}
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
          />
        </ScrollView>
        <MapCanvas
          {...frame}
          label={t('editor.map')}
          draggable={pin}
          onDrag={place}
          style={styles.map}
        />
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          <Button
            label={t('editor.confirm')}
            onPress={() => (pin ? onConfirm(pin) : setRefused(true))}
          />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  title: { flex: 1, marginRight: TOUCH },
  top: { flexGrow: 0, flexShrink: 1, maxHeight: '45%' },
  ways: { padding: space.gutter, gap: space.inner },
  map: { flex: 1 },
  footer: { padding: space.gutter },
});
