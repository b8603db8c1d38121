import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useFontScale, useTheme, type Tone } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import WordsAndPill from './WordsAndPill';

/** With less room than this beside it, the control moves below. */
const LEAST_WIDTH = 160;

interface Props {
  caption?: string;
  value: string | number;
  detail?: string;
  /** Colours the tick and the icons. */
  tone?: Tone;
  color?: string;
  icon?: string;
  leadingIcon?: string;
  trailing?: ReactNode;
  /** A switch or button of its own, beside the part that `onPress` covers. */
  control?: ReactNode;
  onPress?: () => void;
}

export default function StatRow({
  caption,
  value,
  detail,
  tone = 'accent',
  color,
  icon,
  leadingIcon,
  trailing,
  control,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const flexBasis = LEAST_WIDTH * useFontScale();
  const tint = color ?? colors[tone];
  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <Touchable onPress={onPress} style={[styles.main, { flexBasis }]}>
        <View style={[styles.tick, { backgroundColor: tint }]} />
        {!!leadingIcon && <Icon name={leadingIcon} size={18} color={tint} />}
        <WordsAndPill pill={trailing}>
          {!!caption && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
          <Text>{value}</Text>
          {!!detail && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </WordsAndPill>
        {!!icon && <Icon name={icon} size={18} color={tint} />}
      </Touchable>
      {!!control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: radius.row,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
  tick: { width: 2, height: 20, borderRadius: 1 },
  control: { paddingRight: 6, paddingVertical: 6 },
});
