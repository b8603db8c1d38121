import type { Job } from '@pestwatch/contract';
import { onlineManager } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../api/catalogue';
import { hasCode } from '../../api/errors';
import { useMoveJob } from '../../api/publishing';
import { useBusinessToday } from '../../hooks/localJobs';
import { useJobQueue } from '../../store/jobQueue';
import { syncStatusOf } from '../../sync/syncStatus';
import { space } from '../../theme';
import { Button, confirm, ErrorNotice, toast } from '../controls';
import { askToPerform } from '../report/askToPerform';
import ChangedNotice from '../report/ChangedNotice';
import { formProblems } from '../report/formProblems';
import { usePartWords } from '../report/usePartWords';

interface Props {
  job: Job;
}

/** The actions that cannot be undone, kept at the foot of the page and away from the thumb's usual targets. */
export default function JobClosingActions({ job }: Props): ReactElement | null {
  const { t } = useTranslation(['jobs', 'report']);
  const navigation = useNavigation();
  const queue = useJobQueue();
  const { catalogue } = useCatalogue();
  const today = useBusinessToday();
  const { describeProblems } = usePartWords();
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

  async function askToFile(): Promise<void> {
    const problems = formProblems(job, 'private', catalogue, today());
    if (Object.keys(problems).length === 0)
      return void askToPerform(queue, 'file', queue.snapshot(job));
    const edit = await confirm({
      title: t('report:publish.incomplete'),
      message: describeProblems(problems, job),
      confirmLabel: t('report:sync.edit'),
    });
    if (edit) navigation.navigate('ReportForm', { jobId: job.id });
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
        <Button
          variant="outline"
          icon="lock"
          label={t('action.filePrivately')}
          onPress={askToFile}
        />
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
