import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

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
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card }]}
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
    flexBasis: '40%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.gutter,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
