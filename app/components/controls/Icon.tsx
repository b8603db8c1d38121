import {
  FontAwesome6,
  type FontAwesome6RegularIconName,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { useTheme, type Tone } from '../../theme';

interface Props {
  /** A FontAwesome 6 icon. It is plain text because the server's catalogue names some. */
  name: string;
  /** Drawn in the regular style, which only some icons have. */
  outlined?: boolean;
  size?: number;
  tone?: Tone;
  color?: string;
}

export default function Icon({
  name,
  outlined,
  size = 16,
  tone = 'text',
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  const glyph = outlined
    ? {
        iconStyle: 'regular' as const,
        name: name as FontAwesome6RegularIconName,
      }
    : { iconStyle: 'solid' as const, name: name as FontAwesome6SolidIconName };
  return (
    <FontAwesome6
      aria-hidden
      {...glyph}
      size={size}
      color={color ?? colors[tone]}
      // Icons differ in width; a common box keeps the text beside them aligned.
      style={{ minWidth: size * 1.25, textAlign: 'center' }}
    />
  );
}
