import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

export default function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
