import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Text from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export default function Section({
  title,
  action,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { borderColor: colors.hairline }]}>
      <View style={[styles.band, { backgroundColor: colors.band }]}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </View>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderWidth: 1, borderRadius: radius.block, overflow: 'hidden' },
  band: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    paddingHorizontal: space.gutter,
    paddingVertical: space.inner,
  },
  rows: { padding: space.inner, gap: space.inner },
});
