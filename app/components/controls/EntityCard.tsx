import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import ProgressBar from './ProgressBar';
import Text from './Text';
import Touchable from './Touchable';
import WordsAndPill from './WordsAndPill';

/** Three fit across a small phone, and fewer as text grows. */
const TILE_WIDTH = 86;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  tiles?: { caption: string; value: string | number }[];
  progress?: number;
  onPress?: () => void;
  /** Shown below the part that `onPress` covers, so it may hold buttons. */
  children?: ReactNode;
}

export default function EntityCard({
  title,
  subtitle,
  leading,
  trailing,
  tiles = [],
  progress,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable onPress={onPress} style={styles.main}>
        <View style={styles.head}>
          {leading}
          <WordsAndPill pill={trailing}>
            <Text>{title}</Text>
            {!!subtitle && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )}
          </WordsAndPill>
        </View>
        {tiles.length > 0 && (
          <View style={styles.tiles}>
            {tiles.map(({ caption, value }) => (
              <View
                key={caption}
                style={[
                  styles.tile,
                  { flexBasis, backgroundColor: colors.page },
                ]}
              >
                <Text variant="caption" tone="muted">
                  {caption}
                </Text>
                <Text numberOfLines={2}>{value}</Text>
              </View>
            ))}
          </View>
        )}
        {progress !== undefined && (
          <ProgressBar value={progress} label={title} />
        )}
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gap and padding are such that children which render nothing take no room.
  card: {
    borderRadius: radius.block,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
    gap: space.gutter,
  },
  main: {
    marginHorizontal: -space.gutter,
    marginBottom: -space.gutter,
    padding: space.gutter,
    gap: space.gutter,
    borderRadius: radius.block,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    padding: space.inner,
    borderRadius: radius.tile,
  },
});
