import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { oncePerTap } from './doubleTap';
import TapShield from './TapShield';
import ToastHost from './ToastHost';
import { RevealContext } from './useReveal';

interface Props {
  label: string;
  scrim?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A layer above the whole app, for dialogs and menus. It covers the app's toasts
 * and tap shield, so it has its own.
 */
export default function Overlay({
  label,
  scrim,
  onDismiss,
  children,
}: Props): ReactElement {
  // On iOS the layer takes no focus, so the keyboard would stay and cover it.
  useLayoutEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  const layer = (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        // A dialog stays: the press may be meant to put the keyboard away.
        onPress={oncePerTap(scrim ? Keyboard.dismiss : onDismiss)}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <RevealContext value={null}>{children}</RevealContext>
      <ToastHost edge="top" />
      <TapShield />
    </View>
  );
  // iOS presents one Modal at a time, which would lose a question asked from inside a dialog.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{layer}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {layer}
    </Modal>
  );
}
