import { businessCanMove, type Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArchiveJob } from '../../api/jobs';
import { useDeleteDraft } from '../../hooks/localJobs';
import { space } from '../../theme';
import { Button, confirm, ErrorNotice, toast } from '../controls';
import FilePrivatelyDialog from '../report/FilePrivatelyDialog';

interface Props {
  job: Job;
}

/** The moves that cannot be undone, kept at the foot of the page and away from the thumb's usual targets. */
export default function JobClosingActions({ job }: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const archive = useArchiveJob(job.id);
  const deleteDraft = useDeleteDraft();
  const [filing, setFiling] = useState(false);

  const confirmed = (action: 'archive' | 'delete'): Promise<boolean> =>
    confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      danger: true,
    });
  const sendArchive = (): void =>
    archive.mutate(undefined, { onSuccess: () => toast(t('archive.done')) });

  const askToArchive = async (): Promise<void> => {
    if (await confirmed('archive')) sendArchive();
  };
  const askToDelete = async (): Promise<void> => {
    if (!(await confirmed('delete'))) return;
    navigation.goBack();
    deleteDraft(job);
    toast(t('delete.done'));
  };

  if (!businessCanMove(job.status, 'archived') && !filing) return null;
  return (
    <View style={styles.actions}>
      {job.status === 'published' && (
        <>
          <ErrorNotice error={archive.error} onRetry={sendArchive} />
          <Button
            variant="outline"
            icon="box-archive"
            label={t('action.archive')}
            busy={archive.isPending}
            onPress={askToArchive}
          />
        </>
      )}
      {job.status === 'draft' && (
        <>
          <Button
            variant="outline"
            icon="lock"
            label={t('action.filePrivately')}
            onPress={() => setFiling(true)}
          />
          <Button
            variant="danger"
            icon="trash-can"
            label={t('action.delete')}
            onPress={askToDelete}
          />
        </>
      )}
      {filing && (
        <FilePrivatelyDialog jobId={job.id} onClose={() => setFiling(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.inner },
});
