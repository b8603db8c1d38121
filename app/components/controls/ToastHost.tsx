import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useTheme } from '../../theme';
import Text from './Text';
import { useToast } from './toast';

const SHOWN_MS = 4000;
const ABOVE_TAB_BAR = 92;
const MARGIN = { top: space.inner, bottom: ABOVE_TAB_BAR };

interface Props {
  edge?: 'top' | 'bottom';
}

/** Lets touches through, so a toast never stands between a thumb and a button. */
export default function ToastHost({
  edge = 'bottom',
}: Props): ReactElement | null {
  const host = useId();
  const id = useToast(state => state.id);
  const message = useToast(state =>
    state.hosts.at(-1) === host ? state.message : null,
  );
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    return () =>
      useToast.setState(({ hosts }) => ({
        hosts: hosts.filter(other => other !== host),
      }));
  }, [host]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      () => useToast.setState({ message: null }),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [id, message]);

  if (!message) return null;
  return (
    <View
      role="status"
      style={[
        styles.toast,
        { backgroundColor: colors.text, [edge]: insets[edge] + MARGIN[edge] },
      ]}
    >
      <Text center style={{ color: colors.page }}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: space.block,
    paddingVertical: space.gutter,
    borderRadius: radius.block,
    pointerEvents: 'none',
  },
});
