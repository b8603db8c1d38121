import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { IconButton } from '../controls';

/** A round button that floats over a map. */
export default function MapButton(
  props: ComponentProps<typeof IconButton>,
): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: colors.page, borderColor: colors.hairline },
      ]}
    >
      <IconButton repeats {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderWidth: 1, borderRadius: radius.pill },
});
