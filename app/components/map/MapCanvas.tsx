import { hasStreets, type Point } from '@pestwatch/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useOnline } from '../../api/online';
import { useTileInfo } from '../../api/tiles';
import HtmlView from '../../device/HtmlView';
import { radius, space, useTheme } from '../../theme';
import { Text } from '../controls';
import { useScrollLock } from '../controls/scrollLock';
import MapButton from './MapButton';
import { MAP_PAGE } from './mapPage.generated';
import type { CoveredPoint, MapPin, MapView } from './mapTypes';
import { COUNT_MARK } from './messages';
import { useDrawnPins } from './useDrawnPins';
import { useMapPage } from './useMapPage';

const STREET_SPAN_KM = 0.15;
/** Without streets, a closer view than this would show nothing but the pin. */
const SUBURB_SPAN_KM = 2;

interface Props {
  label: string;
  /** The view moves here, to show at least `spanKm`, whenever either changes. */
  centre: Point;
  spanKm?: number;
  /** Change it to move the view back to an unchanged centre. */
  recentre?: number;
  /** The view moves to uncover it whenever it changes. */
  covered?: CoveredPoint;
  pins?: MapPin[];
  circleKm?: number;
  /** Ignores touches, so that a page around it scrolls. */
  still?: boolean;
  /** One pin, or all those of a cluster that zooming cannot split. */
  onPinsPress?: (ids: string[]) => void;
  onViewChange?: (view: MapView) => void;
  draggable?: Point | null;
  /** A drag of that pin, or a tap on the map. */
  onDrag?: (point: Point) => void;
  /** More `MapButton`s, shown above the zoom buttons. */
  buttons?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export default function MapCanvas({
  label,
  centre: { lat, lng },
  spanKm,
  recentre,
  covered,
  pins,
  circleKm,
  still = false,
  onPinsPress,
  onViewChange,
  draggable = null,
  onDrag,
  buttons,
  style,
}: Props): ReactElement {
  const { t } = useTranslation('places');
  const { colors, dark } = useTheme();
  const online = useOnline();
  const { data: tiles, isError } = useTileInfo();
  const scrollLock = useScrollLock();
  const [buttonsBox, setButtonsBox] = useState<LayoutRectangle>();
  const drawnPins = useDrawnPins(pins);
  const { view, receive, send, tileMissing, redraws } = useMapPage(
    tiles,
    event => {
      if (event.kind === 'viewChanged') onViewChange?.(event.view);
      if (event.kind === 'pinsPressed') onPinsPress?.(event.ids);
      if (event.kind === 'dragged') onDrag?.(event.point);
    },
  );

  const streets = tiles !== undefined && hasStreets(tiles, { lat, lng });
  const shownKm = Math.max(
    spanKm ?? (streets ? STREET_SPAN_KM : SUBURB_SPAN_KM),
    (circleKm ?? 0) * 2.1,
  );
  const colour = colors.accent;
  const canDrag = onDrag !== undefined;

  useEffect(() => {
    send({ kind: 'frame', centre: { lat, lng }, spanKm: shownKm });
  }, [send, lat, lng, shownKm, recentre]);

  useEffect(() => {
    if (covered) send({ kind: 'uncover', covered });
  }, [send, covered]);

  useEffect(() => {
    if (buttonsBox) send({ kind: 'buttons', ...buttonsBox });
  }, [send, buttonsBox]);

  // This also draws the map afresh, which fills the gaps when the connection returns.
  useEffect(() => {
    send({ kind: 'look', dark, still, maxTileZoom: tiles?.maxZoom ?? null });
  }, [send, dark, still, tiles, online, redraws]);

  useEffect(() => {
    const clusterLabel = t('map.cluster', { jobs: COUNT_MARK });
    send({ kind: 'pins', pins: drawnPins, clusterLabel });
  }, [send, drawnPins, t]);

  useEffect(() => {
    const km = circleKm ?? null;
    send({ kind: 'circle', centre: { lat, lng }, km, colour });
  }, [send, lat, lng, circleKm, colour]);

  useEffect(() => {
    if (!canDrag) return;
    send({ kind: 'draggable', point: draggable, colour, label: t('map.pin') });
  }, [send, canDrag, draggable, colour, t]);

  const unavailable = tileMissing || (isError && !tiles);
  return (
    <View
      {...scrollLock}
      style={[
        styles.frame,
        { backgroundColor: colors.card },
        still && styles.still,
        style,
      ]}
    >
      <HtmlView ref={view} html={MAP_PAGE} label={label} onMessage={receive} />
      {!still && (
        <View
          style={styles.buttons}
          onLayout={event => setButtonsBox(event.nativeEvent.layout)}
        >
          {buttons}
          <MapButton
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => send({ kind: 'zoom', by: 1 })}
          />
          <MapButton
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => send({ kind: 'zoom', by: -1 })}
          />
        </View>
      )}
      {(tiles || unavailable) && (
        <Text
          variant="caption"
          tone={unavailable ? 'warning' : 'muted'}
          maxFontSizeMultiplier={1.2}
          style={[styles.credit, { backgroundColor: colors.page }]}
        >
          {unavailable ? t('map.notSaved') : tiles?.attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  still: { pointerEvents: 'none', borderRadius: radius.row },
  buttons: {
    position: 'absolute',
    right: space.gutter,
    bottom: 40,
    gap: space.inner,
  },
  credit: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    maxWidth: '80%',
    paddingHorizontal: 6,
    borderRadius: radius.tile,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
