import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import WordsAndPill from './WordsAndPill';

interface Props {
  icon: string;
  label: string;
  detail?: string;
  value?: string;
  tone?: Tone;
  onPress: () => void;
}

export default function LinkRow({
  icon,
  label,
  detail,
  value,
  tone,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <Icon name={icon} tone={tone ?? 'accent'} />
      <WordsAndPill pill={!!value && <Text tone="muted">{value}</Text>}>
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </WordsAndPill>
      <Icon name="chevron-right" size={12} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
});
