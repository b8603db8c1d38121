import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, space, useTheme, type Tone } from '../../theme';
import Text from './Text';

export interface Fact {
  /** Left out where the value explains itself, which keeps a long list's cards low. */
  caption?: string;
  value: string | number;
  tone?: Tone;
}

/** A card's tiles. Each is as wide as its words, and moves to the next row before it would break them. */
export default function FactTiles({ facts }: { facts: Fact[] }): ReactElement {
  const fill = { backgroundColor: useTheme().colors.page };
  return (
    <View style={styles.tiles}>
      {facts.map(({ caption, value, tone }, index) =>
        caption ? (
          <View key={index} style={[styles.tile, fill]}>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
            <Text tone={tone}>{value}</Text>
          </View>
        ) : (
          <Text
            key={index}
            variant="caption"
            tone={tone}
            numberOfLines={1}
            style={[
              styles.line,
              index === facts.length - 1 && styles.last,
              fill,
            ]}
          >
            {value}
          </Text>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.inner,
    borderRadius: radius.tile,
  },
  line: {
    fontFamily: fonts.medium,
    paddingHorizontal: space.inner,
    paddingVertical: 4,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  last: { flexGrow: 1, flexBasis: '30%' },
});
