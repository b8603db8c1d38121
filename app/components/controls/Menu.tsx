import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { radius, space, TOUCH, useTheme } from '../../theme';
import Icon from './Icon';
import type { Option, OptionValue } from './option';
import Overlay from './Overlay';
import Text from './Text';
import Touchable from './Touchable';

const MOST_HEIGHT = TOUCH * 6.5;
const LEAST_WIDTH = 200;
const SCREEN_MARGIN = 48;

interface Props<Value extends OptionValue> {
  label: string;
  /** Where the button that opened it is, in the window. */
  anchor: LayoutRectangle;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onPick: (value: Value) => void;
  onDismiss: () => void;
}

export default function Menu<Value extends OptionValue>({
  label,
  anchor,
  options,
  value,
  onPick,
  onDismiss,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const screen = useWindowDimensions();

  const roomAbove = anchor.y - SCREEN_MARGIN;
  const roomBelow = screen.height - anchor.y - anchor.height - SCREEN_MARGIN;
  const opensDown =
    roomBelow >= Math.min(options.length * TOUCH, MOST_HEIGHT, roomAbove);
  const width = Math.max(anchor.width, LEAST_WIDTH);
  const place = {
    // Hidden until the button has been measured.
    opacity: anchor.width ? 1 : 0,
    width,
    left: Math.min(anchor.x, screen.width - width - space.gutter),
    maxHeight: Math.min(MOST_HEIGHT, opensDown ? roomBelow : roomAbove),
    ...(opensDown
      ? { top: anchor.y + anchor.height }
      : { bottom: screen.height - anchor.y }),
  };

  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <View
        style={[
          styles.menu,
          place,
          { backgroundColor: colors.page, borderColor: colors.outline },
        ]}
      >
        <ScrollView role="menu" keyboardShouldPersistTaps="handled">
          {options.map(option => {
            const tone = option.value === value ? 'accent' : 'text';
            return (
              <Touchable
                key={String(option.value)}
                role="menuitem"
                onPress={() => onPick(option.value)}
                style={styles.item}
              >
                {!!option.icon && <Icon name={option.icon} tone={tone} />}
                <Text tone={tone} style={styles.label}>
                  {option.label}
                </Text>
                {option.value === value && (
                  <Icon name="check" size={14} tone={tone} />
                )}
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: radius.menu,
    overflow: 'hidden',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  item: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingHorizontal: 16,
    paddingVertical: space.inner,
  },
  label: { flex: 1 },
});
