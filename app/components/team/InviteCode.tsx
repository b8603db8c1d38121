import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Text } from '../controls';

export default function InviteCode({ code }: { code: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      selectable
      center
      variant="count"
      style={[styles.code, { backgroundColor: colors.capsule }]}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: space.inner,
    borderRadius: radius.tile,
    overflow: 'hidden',
    letterSpacing: 6,
  },
});
