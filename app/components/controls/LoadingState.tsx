import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export default function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={36}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
