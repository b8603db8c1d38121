import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, useTheme, type Tone } from '../../theme';
import Icon from './Icon';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
}

export default function StatusPill({
  label,
  tone = 'muted',
  icon,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { borderColor: colors[tone] }]}>
      {!!icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderWidth: 1,
    // Fully round on one line. A larger radius would clip a label that wraps.
    borderRadius: radius.block,
  },
  label: { fontFamily: fonts.medium, flexShrink: 1 },
});
