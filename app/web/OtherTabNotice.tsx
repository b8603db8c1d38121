import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState, Screen } from '../components/controls';
import i18n from '../locales';
import ThemeProvider from '../theme/ThemeProvider';

export default function OtherTabNotice(): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <Screen contentStyle={styles.page}>
          <EmptyState
            icon="window-restore"
            title={i18n.t('device:otherTab.title')}
            message={i18n.t('device:otherTab.message')}
            action={{
              label: i18n.t('device:otherTab.action'),
              onPress: () => location.reload(),
            }}
          />
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
});
