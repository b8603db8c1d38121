import type { ReactElement } from 'react';
import { LOGO } from '../../assets/logo';
import { useTheme } from '../../theme';

/** A plain `svg`, so that sign-in does not wait for react-native-svg. */
export default function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <path d={LOGO.path} fillRule="evenodd" fill={colors.accent} />
    </svg>
  );
}
