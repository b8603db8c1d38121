import { onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { dropCachedAnswers } from '../api/queryClient';
import { EmptyState, Screen } from '../components/controls';
import { dismissPrompts } from '../components/controls/prompts';
import { useJobQueue } from '../store/jobQueue';

/** Shown when a screen throws. Drafts are stored outside React, so a restart loses none. */
export default function CrashNotice({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const queue = useJobQueue();

  // The app starts again at Home, without anything that could throw again.
  function restart(): void {
    dismissPrompts();
    const form = queue.interruptedForm();
    if (form) queue.close(form);
    if (onlineManager.isOnline()) dropCachedAnswers();
    if (Platform.OS === 'web') history.replaceState(null, '', '/');
    resetErrorBoundary();
  }

  return (
    <Screen contentStyle={styles.page}>
      <EmptyState
        icon="triangle-exclamation"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('crash.restart'),
          icon: 'rotate-right',
          onPress: restart,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center' } });
