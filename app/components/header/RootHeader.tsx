import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../api/online';
import { fonts, space, useTheme } from '../../theme';
import { StatusPill, Text } from '../controls';
import Bell from './Bell';
import Logo from './Logo';
import ThemeToggle from './ThemeToggle';

export default function RootHeader(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const online = useOnline();

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: top,
          backgroundColor: colors.page,
          borderColor: colors.hairline,
        },
      ]}
    >
      <View style={styles.start}>
        {!online && <StatusPill tone="warning" label={t('offline')} />}
      </View>
      <View style={styles.brand}>
        <Logo size={26} />
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          {t('common:appName')}
        </Text>
      </View>
      <View style={styles.end}>
        <Bell />
        <ThemeToggle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  start: {
    flex: 1,
    paddingHorizontal: space.gutter / 2,
    marginLeft: space.gutter / 2,
  },
  brand: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { fontFamily: fonts.semiBold },
  end: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: 4,
  },
});
