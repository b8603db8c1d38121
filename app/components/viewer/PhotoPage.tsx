import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { space } from '../../theme';
import { IconButton } from '../controls';
import {
  ENLARGED,
  FITTED,
  gripOf,
  zoomAfter,
  type Frame,
  type Grip,
} from './zoom';

interface Props {
  uri: string;
  label: string;
  /** A sideways swipe while the picture is fitted: 1 for the next, -1 for the one before. */
  onSwipe: (step: 1 | -1) => void;
}

const SWIPE_POINTS = 60;

const gripIn = ({ nativeEvent }: GestureResponderEvent): Grip =>
  gripOf(
    nativeEvent.touches.map(touch => ({ x: touch.pageX, y: touch.pageY })),
  );

/** A photo that zooms by pinching, or by a button for one-handed use. */
export default function PhotoPage({
  uri,
  label,
  onSwipe,
}: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const [zoom, setZoom] = useState(FITTED);
  const frame = useRef<Frame>({ width: 0, height: 0 });
  const grip = useRef(gripOf([]));
  const swipeStart = useRef<number | null>(null);
  const enlarged = zoom.scale > 1;

  const take = (event: GestureResponderEvent): void => {
    grip.current = gripIn(event);
    swipeStart.current = enlarged ? null : grip.current.x;
  };
  const move = (event: GestureResponderEvent): void => {
    const [from, to] = [grip.current, gripIn(event)];
    grip.current = to;
    if (to.spread > 0) swipeStart.current = null;
    setZoom(current => zoomAfter(current, from, to, frame.current));
  };
  const release = (): void => {
    if (swipeStart.current === null) return;
    const distance = grip.current.x - swipeStart.current;
    if (Math.abs(distance) > SWIPE_POINTS) onSwipe(distance < 0 ? 1 : -1);
  };

  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];
  return (
    <View style={styles.frame}>
      <View
        style={styles.frame}
        onLayout={event => {
          frame.current = event.nativeEvent.layout;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={take}
        onResponderMove={move}
        onResponderRelease={release}
      >
        <View style={[styles.picture, { transform }]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.frame}
          />
        </View>
      </View>
      <View style={styles.button}>
        <IconButton
          filled
          icon={enlarged ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
          label={t(enlarged ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={() => setZoom(enlarged ? FITTED : ENLARGED)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  button: { position: 'absolute', right: space.gutter, bottom: space.gutter },
});
