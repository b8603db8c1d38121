import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, useTheme, type Tone } from '../../theme';
import Icon from './Icon';
import ServerImage from './ServerImage';
import Text from './Text';

interface Props {
  name?: string;
  /** A logo's path on the server. */
  url?: string | null;
  icon?: string;
  /** Fills the disc in place of the usual pale green. */
  color?: string;
  size?: number;
  dot?: Tone;
}

const SMALLEST_WITH_TWO_LETTERS = 32;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function initialsOf(name: string, count: number): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(LETTER_OR_DIGIT) ?? [])
    .slice(0, count)
    .join('')
    .toUpperCase();
}

export default function Avatar({
  name = '',
  url,
  icon,
  color,
  size = 40,
  dot,
}: Props): ReactElement {
  const { colors } = useTheme();
  // A circle would cut the ends off a wide logo.
  const disc = {
    width: size,
    height: size,
    ...(!!url && { borderRadius: size / 5 }),
  };
  const ink = color ? colors.page : colors.accent;
  const fontSize = Math.max(12, size * 0.36);
  const mark = icon ? (
    <Icon name={icon} size={size * 0.42} color={ink} />
  ) : (
    <Text
      maxFontSizeMultiplier={1}
      style={[
        styles.initials,
        { color: ink, fontSize, lineHeight: fontSize * 1.5 },
      ]}
    >
      {initialsOf(name, size < SMALLEST_WITH_TWO_LETTERS ? 1 : 2)}
    </Text>
  );

  return (
    <View
      aria-hidden
      style={[styles.disc, disc, { backgroundColor: color ?? colors.capsule }]}
    >
      {url ? (
        <ServerImage
          url={url}
          fallback={mark}
          resizeMode="contain"
          backdrop="white"
          style={[styles.disc, disc]}
        />
      ) : (
        mark
      )}
      {dot && (
        <View
          style={[
            styles.dot,
            { backgroundColor: colors[dot], borderColor: colors.card },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontFamily: fonts.semiBold },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
