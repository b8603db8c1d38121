import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Avatar, Text, Touchable } from '../controls';

interface Props<Place> {
  icon: string;
  title: string;
  detail: string;
  place: Place;
  onPick: (place: Place) => void;
}

function SuggestionRow<Place>({
  icon,
  title,
  detail,
  place,
  onPick,
}: Props<Place>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onPick(place)}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <Avatar icon={icon} size={36} />
      <View style={styles.words}>
        <Text>{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export default memo(SuggestionRow) as typeof SuggestionRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: space.inner,
    borderRadius: radius.row,
  },
  words: { flex: 1 },
});
