import type { ReactElement, ReactNode } from 'react';
import {
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../../theme';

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
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A box that shows that it was pressed, or a plain box when it has nothing to do. */
export default function Touchable({
  onPress,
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
      onPress={() => onPress()}
      style={style}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
