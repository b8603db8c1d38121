import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, radius, space, useTheme } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Overlay from './Overlay';
import Text from './Text';
import { RevealContext, useReveal } from './useReveal';

interface Props {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** The last is the main one; the others are outlined unless they say otherwise. */
  actions: ButtonProps[];
  children?: ReactNode;
}

export default function Dialog({
  visible,
  title,
  onDismiss,
  actions,
  children,
}: Props): ReactElement | null {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const { reveal, onScroll } = useReveal(scroller);
  if (!visible) return null;

  return (
    <Overlay label={title} scrim={colors.scrim} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.centre,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View
          style={[
            styles.dialog,
            {
              backgroundColor: colors.page,
              borderColor: dark ? colors.outline : colors.hairline,
            },
          ]}
        >
          <Text role="heading" variant="title" center style={styles.title}>
            {title}
          </Text>
          <ScrollView
            ref={scroller}
            onScroll={onScroll}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            <RevealContext value={reveal}>{children}</RevealContext>
          </ScrollView>
          <Divider bold />
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                compact
                variant={index === actions.length - 1 ? 'primary' : 'outline'}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.block,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 356,
    flexShrink: 1,
    marginVertical: space.block,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  title: {
    fontFamily: fonts.bold,
    paddingHorizontal: 16,
    paddingTop: space.block,
  },
  body: { gap: space.gutter, padding: 16, paddingTop: space.inner },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.inner,
    padding: space.gutter,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
