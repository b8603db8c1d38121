import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO } from '../../assets/logo';
import { useTheme } from '../../theme';

export default function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO.viewBox}>
        <Path d={LOGO.path} fillRule="evenodd" fill={colors.accent} />
      </Svg>
    </View>
  );
}
