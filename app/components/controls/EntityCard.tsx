import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import FactTiles, { type Fact } from './FactTiles';
import ProgressBar from './ProgressBar';
import Text from './Text';
import Touchable from './Touchable';
import WordsAndPill from './WordsAndPill';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Puts `trailing` under a title that needs the whole width. */
  stacked?: boolean;
  tiles?: Fact[];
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
  stacked,
  tiles = [],
  progress,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable onPress={onPress} style={styles.main}>
        <View style={styles.head}>
          {leading}
          <WordsAndPill
            pill={trailing}
            stacked={stacked}
            below={
              !!subtitle && (
                <Text variant="caption" tone="muted">
                  {subtitle}
                </Text>
              )
            }
          >
            <Text>{title}</Text>
          </WordsAndPill>
        </View>
        {tiles.length > 0 && <FactTiles facts={tiles} />}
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
    gap: 10,
    borderRadius: radius.block,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
