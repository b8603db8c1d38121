import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { Button, Screen, Text, toast } from '../controls';
import { confirmDiscard } from './confirmDiscard';
import DetailsSection from './DetailsSection';
import FilePrivatelyDialog from './FilePrivatelyDialog';
import FilesSection from './FilesSection';
import FormFooter from './FormFooter';
import FormNotices from './FormNotices';
import FormSection from './FormSection';
import JobDateField from './JobDateField';
import NotesField from './NotesField';
import PestSection from './PestSection';
import PlaceField from './PlaceField';
import PublishDialog from './PublishDialog';
import { ReportContext } from './reportContext';
import { useReportChecks } from './useReportChecks';

type Move = 'public' | 'private';

function ReportForm({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation<ScreenProps<'ReportForm'>['navigation']>();
  const queue = useJobQueue();
  const { report, check } = useReportChecks(jobId);
  const [attempt, setAttempt] = useState(0);
  const status = useLocalJob(jobId, job => job?.server?.status ?? 'draft');
  const isDraft = status === 'draft';
  const [move, setMove] = useState<Move | null>(null);
  const MoveDialog = move === 'public' ? PublishDialog : FilePrivatelyDialog;

  function meets(level?: Move): boolean {
    setAttempt(attempt + 1);
    return Object.keys(check(level)).length === 0;
  }

  function save(): void {
    if (!meets()) return;
    if (queue.isBlank(jobId) && !queue.isAddingFiles(jobId))
      toast(t('form.nothingToSave'));
    else {
      queue.save(jobId);
      const saved = isDraft ? 'form.draftSaved' : 'form.changesSaved';
      toast(t(onlineManager.isOnline() ? saved : 'form.savedOffline'));
    }
    navigation.goBack();
  }

  async function discard(): Promise<void> {
    if (queue.get(jobId)?.unsaved && !(await confirmDiscard())) return;
    queue.discardUnsaved(jobId);
    navigation.goBack();
  }

  function begin(next: Move): void {
    Keyboard.dismiss();
    if (!meets(next)) return;
    queue.save(jobId);
    setMove(next);
  }

  const footer = isDraft ? (
    <FormFooter
      jobId={jobId}
      main={{ label: t('form.publish'), onPress: () => begin('public') }}
      other={{ label: t('form.saveDraft'), onPress: save }}
    />
  ) : (
    <FormFooter
      jobId={jobId}
      main={{ label: t('form.saveChanges'), onPress: save }}
      other={{ label: t('form.discardChanges'), onPress: discard }}
    />
  );

  return (
    <ReportContext value={report}>
      <Screen footer={footer} attempt={attempt}>
        <FormNotices jobId={jobId} status={status} />
        <PestSection />
        <DetailsSection />
        <FormSection title={t('section.job')}>
          <JobDateField />
          <PlaceField />
        </FormSection>
        <FilesSection jobId={jobId} />
        <NotesField />
        {isDraft && (
          <View style={styles.private}>
            <Button
              variant="outline"
              icon="lock"
              label={t('form.filePrivately')}
              onPress={() => begin('private')}
            />
            <Text variant="caption" tone="muted" center>
              {t('form.filePrivatelyHint')}
            </Text>
          </View>
        )}
      </Screen>
      {move !== null && (
        <MoveDialog
          jobId={jobId}
          onClose={() => setMove(null)}
          onDone={() => navigation.popTo('JobDetail', { jobId })}
        />
      )}
    </ReportContext>
  );
}

export default memo(ReportForm);

const styles = StyleSheet.create({
  private: { gap: space.inner },
});
