import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Screen, Text } from '../controls';
import Logo from '../header/Logo';

interface Props {
  heading: string;
  subtitle?: string;
  children: ReactNode;
  /** Centres the form on a screen that has no header. */
  centred?: boolean;
}

export default function AuthFrame({
  heading,
  subtitle,
  children,
  centred,
}: Props): ReactElement {
  return (
    <Screen
      padded={false}
      contentStyle={[styles.page, centred && styles.centred]}
    >
      <View style={styles.top}>
        <Logo size={centred ? 72 : 48} />
        <Text role="heading" variant="heading" center>
          {heading}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" center>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.signIn, paddingVertical: 24, gap: 16 },
  centred: { justifyContent: 'center' },
  top: { alignItems: 'center', gap: space.inner, paddingBottom: space.inner },
});
