import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import { ScrollLockContext } from './scrollLock';
import { useRefreshControl } from './useRefreshControl';
import { RevealContext, useReveal } from './useReveal';

interface Props {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** False for a list or a map, which scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  /** Counts presses of Save, so that each brings the first field's message into view. */
  attempt?: number;
}

export default function Screen({
  children,
  footer,
  onRefresh,
  scroll = true,
  padded = true,
  contentStyle,
  attempt,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const { reveal, onScroll } = useReveal(scroller, attempt);
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const [locked, setLocked] = useState(false);
  const content = [padded && styles.padded, contentStyle];

  return (
    <View
      ref={frame}
      // The keyboard's position is given in the window, so the header's height has to be known.
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: aboveTabBar ? 0 : bottom,
        },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        {scroll ? (
          <ScrollView
            ref={scroller}
            scrollEnabled={!locked}
            onScroll={onScroll}
            scrollEventThrottle={16}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.grow, content]}
          >
            <ScrollLockContext value={setLocked}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </ScrollLockContext>
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { borderColor: colors.hairline }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: {
    padding: space.gutter,
    paddingBottom: space.block,
    gap: space.block,
  },
  footer: { padding: space.gutter, gap: space.inner, borderTopWidth: 1 },
});
