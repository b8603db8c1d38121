import { isMeantPrivate, type Job } from '@pestwatch/contract';
import { onlineManager } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../api/errors';
import { useMoveJob } from '../../api/publishing';
import { useJobQueue } from '../../store/jobQueue';
import { syncStatusOf } from '../../sync/syncStatus';
import { space } from '../../theme';
import { Button, confirm, ErrorNotice, toast } from '../controls';
import { askToPerform } from '../report/askToPerform';
import ChangedNotice from '../report/ChangedNotice';
import { useFilePrivately } from './useFilePrivately';

interface Props {
  job: Job;
}

/** The actions that cannot be undone, kept at the foot of the page and away from the thumb's usual targets. */
export default function JobClosingActions({ job }: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const queue = useJobQueue();
  const askToFile = useFilePrivately(job);
  const archive = useMoveJob('archive');

  const sendArchive = (seen: Job): void =>
    archive.mutate(seen, { onSuccess: () => toast(t('archive.done')) });

  async function askToArchive(): Promise<void> {
    const seen = queue.snapshot(job).server ?? job;
    const sure = await confirm({
      title: t('archive.title'),
      message: t('archive.message'),
      confirmLabel: t('archive.confirm'),
      danger: true,
    });
    if (sure) sendArchive(seen);
  }

  /** Waits for the first try, so that a draft that has changed stays on the screen with the reason. */
  async function askToDelete(): Promise<void> {
    if (!(await askToPerform(queue, 'delete', queue.snapshot(job)))) return;
    const leaveOnceTried = (): void => {
      const sync = syncStatusOf(queue.get(job.id));
      const underWay = 'waitingFor' in sync && !sync.waitingFor;
      if (underWay && onlineManager.isOnline()) return;
      stop();
      if (sync.kind !== 'attention' && navigation.isFocused())
        navigation.goBack();
    };
    const stop = queue.subscribe(leaveOnceTried);
    leaveOnceTried();
  }

  if (job.status === 'draft')
    return (
      <View style={styles.actions}>
        {!isMeantPrivate(job) && (
          <Button
            variant="outline"
            icon="lock"
            label={t('action.filePrivately')}
            onPress={askToFile}
          />
        )}
        <Button
          variant="danger"
          icon="trash-can"
          label={t('action.delete')}
          onPress={askToDelete}
        />
      </View>
    );
  if (job.status !== 'published') return null;
  return (
    <View style={styles.actions}>
      {hasCode(archive.error, 'stale_version') ? (
        <ChangedNotice title={t('archive.changed')} move={archive} />
      ) : (
        <ErrorNotice
          error={archive.error}
          onRetry={() => sendArchive(archive.variables ?? job)}
        />
      )}
      <Button
        variant="outline"
        icon="box-archive"
        label={t('action.archive')}
        busy={archive.isPending}
        onPress={askToArchive}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.inner },
});
