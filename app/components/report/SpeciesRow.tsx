import type { Species } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../controls';

interface Props {
  species: Species;
  chosen: boolean;
  onPress(): void;
}

export default function SpeciesRow({
  species,
  chosen,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <View style={styles.names}>
        <Text>{species.name}</Text>
        {species.scientificName !== null && (
          <Text variant="caption" tone="muted">
            {species.scientificName}
          </Text>
        )}
      </View>
      {chosen && <Icon name="check" tone="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingHorizontal: space.gutter,
    paddingVertical: space.inner,
    borderRadius: radius.row,
  },
  names: { flex: 1 },
});
