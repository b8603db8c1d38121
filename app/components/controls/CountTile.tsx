import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useFontScale, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Two fit across, and one when text is large. */
const TILE_WIDTH = 148;

interface Props {
  icon: string;
  label: string;
  count?: string | number;
  onPress?: () => void;
}

export default function CountTile({
  icon,
  label,
  count,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const flexBasis = TILE_WIDTH * useFontScale();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}
    >
      <Icon name={icon} size={20} tone="accent" />
      <View style={styles.words}>
        {count !== undefined && <Text variant="count">{count}</Text>}
        <Text>{label}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
