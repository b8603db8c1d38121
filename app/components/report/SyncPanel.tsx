import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../api/online';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { useSyncStatus } from '../../hooks/localJobs';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { Button, Notice, ProgressBar } from '../controls';
import ClashChoices from './ClashChoices';
import { confirmDiscard } from './confirmDiscard';
import { useTroubleWords } from './useTroubleWords';
import { SYNC_LOOKS } from '../job/SyncPill';

interface Props {
  jobId: string;
  /** The form is already open, so there is no button to it. */
  inForm?: boolean;
  reveal?: boolean;
}

interface Action {
  label: string;
  onPress(): void;
}

/** Why a job is not synced, and what mends it. For a screen whose route takes a `jobId`. */
export default function SyncPanel({
  jobId,
  inForm,
  reveal,
}: Props): ReactElement | null {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation<ScreenProps<'JobDetail'>['navigation']>();
  const route = useRoute();
  const queue = useJobQueue();
  const online = useOnline();
  const sync = useSyncStatus(jobId);
  const words = useTroubleWords(jobId);
  const pending = useLocalJob(jobId, job => job?.pending);
  if (sync.kind === 'synced') return null;

  const retry = { label: t('common:retry'), onPress: () => queue.retry(jobId) };
  const toForm = (label: string): Action[] =>
    inForm
      ? []
      : [
          {
            label,
            onPress: () => navigation.navigate('ReportForm', { jobId }),
          },
        ];
  const keepAsNew = {
    label: t('sync.keepAsNew'),
    onPress() {
      const setJob = CommonActions.setParams({ jobId: queue.keepAsNew(jobId) });
      // A new report's route has no `jobId`. The screens behind follow, or going back would show the deleted job.
      for (const { key, params = {} } of navigation.getState().routes)
        if (key === route.key || ('jobId' in params && params.jobId === jobId))
          navigation.dispatch({ ...setJob, source: key });
    },
  };
  const dismiss = {
    label: t('sync.dismiss'),
    onPress: () => queue.dismiss(jobId),
  };
  const discard = {
    label: t('sync.discard'),
    async onPress() {
      if (!(await confirmDiscard())) return;
      if (sync.kind === 'unsaved') return queue.discardUnsaved(jobId);
      const job = queue.get(jobId);
      if (!job?.server || job.deletedElsewhere) navigation.goBack();
      queue.discard(jobId);
    },
  };

  function explain(): [message: string, actions: Action[]] {
    switch (sync.kind) {
      case 'unsaved':
        return [
          t('sync.unsavedMessage'),
          [...toForm(t('sync.review')), discard],
        ];
      case 'attention':
        return [
          words?.message ?? '',
          {
            deleted: [keepAsNew, discard],
            cancelled: [dismiss],
            clash: [],
            refused: [...toForm(t('sync.edit')), retry, discard],
            file: [retry, ...toForm(t('sync.edit'))],
            storageFull: [retry],
          }[sync.trouble],
        ];
      default: {
        const reason = 'waitingFor' in sync && sync.waitingFor;
        if (!online) return [t('sync.offline'), []];
        return reason
          ? [t('sync.delayed', { reason }), [retry]]
          : [t('sync.underWay'), []];
      }
    }
  }
  const [message, actions] = explain();

  return (
    <View style={styles.panel}>
      <Notice
        title={
          words?.title ??
          (pending
            ? t(`sync.pending.${pending}`)
            : t(`sync.${sync.kind}`, { ...sync }))
        }
        reveal={reveal}
        message={message}
        {...SYNC_LOOKS[sync.kind]}
      />
      {sync.kind === 'sending' && (
        <ProgressBar value={sync.progress} label={t('sync.progress')} />
      )}
      {sync.kind === 'attention' && sync.trouble === 'clash' && (
        <ClashChoices jobId={jobId} />
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              compact
              variant={index === 0 ? 'primary' : 'outline'}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.inner },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
});
