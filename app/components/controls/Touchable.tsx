import type { ReactElement, ReactNode } from 'react';
import {
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';
import { oncePerTap } from './doubleTap';

interface Props extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
> {
  onPress?: () => void;
  /** Counts every one of several quick taps, as a zoom button or a switch should. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A box that shows that it was pressed, or a plain box when it has nothing to do. */
export default function Touchable({
  onPress,
  repeats,
  children,
  style,
  role = 'button',
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={repeats ? () => onPress() : oncePerTap(onPress)}
      style={style}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
