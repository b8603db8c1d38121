import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import { useTheme, type Tone } from '../../theme';

interface Props {
  /** A FontAwesome 6 solid icon. It is plain text because the server's catalogue names some. */
  name: string;
  size?: number;
  tone?: Tone;
  color?: string;
}

export default function Icon({
  name,
  size = 16,
  tone = 'text',
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name as FontAwesome6SolidIconName}
      size={size}
      color={color ?? colors[tone]}
      // Icons differ in width; a common box keeps the text beside them aligned.
      style={{ minWidth: size * 1.25, textAlign: 'center' }}
    />
  );
}
