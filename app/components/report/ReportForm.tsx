import type { Completeness } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { statusOf } from '../../sync/localJob';
import { syncStatusOf } from '../../sync/syncStatus';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { Button, Screen, Text, toast } from '../controls';
import { announce } from './announce';
import { askToPerform } from './askToPerform';
import { confirmDiscard } from './confirmDiscard';
import DetailsSection from './DetailsSection';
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

function ReportForm({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation<ScreenProps<'ReportForm'>['navigation']>();
  const queue = useJobQueue();
  const { report, check } = useReportChecks(jobId);
  const [attempt, setAttempt] = useState(0);
  const status = useLocalJob(jobId, job => (job ? statusOf(job) : 'draft'));
  const isDraft = status === 'draft';
  const [publishing, setPublishing] = useState(false);
  const showTrouble = (): void => setAttempt(attempt + 1);
  const openJob = (): void => navigation.popTo('JobDetail', { jobId });

  /** Saves, and tells whether the form can be left. A known problem keeps it open, and is shown. */
  function saveAs(level?: Completeness): boolean {
    Keyboard.dismiss();
    showTrouble();
    if (Object.keys(check(level)).length > 0) return false;
    queue.save(jobId);
    return syncStatusOf(queue.get(jobId)).kind !== 'attention';
  }

  function save(): void {
    if (queue.isBlank(jobId) && !queue.isAddingFiles(jobId))
      toast(t('form.nothingToSave'));
    else if (saveAs()) announce(queue, jobId, isDraft ? 'draft' : 'changes');
    else return;
    navigation.goBack();
  }

  async function filePrivately(): Promise<void> {
    const seen = saveAs('private') && queue.get(jobId);
    if (seen && (await askToPerform(queue, 'file', seen))) openJob();
  }

  async function discard(): Promise<void> {
    if (queue.get(jobId)?.unsaved && !(await confirmDiscard())) return;
    queue.discardUnsaved(jobId);
    navigation.goBack();
  }

  const footer = isDraft ? (
    <FormFooter
      jobId={jobId}
      onShowTrouble={showTrouble}
      main={{
        label: t('form.publish'),
        onPress: () => setPublishing(saveAs('public')),
      }}
      other={{ label: t('form.saveDraft'), onPress: save }}
    />
  ) : (
    <FormFooter
      jobId={jobId}
      onShowTrouble={showTrouble}
      main={{ label: t('form.saveChanges'), onPress: save }}
      other={{ label: t('form.discardChanges'), onPress: discard }}
    />
  );

  return (
    <ReportContext value={report}>
      <Screen footer={footer} attempt={attempt}>
        <FormNotices jobId={jobId} status={status} attempt={attempt} />
        <PestSection jobId={jobId} />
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
              onPress={filePrivately}
            />
            <Text variant="caption" tone="muted" center>
              {t('form.filePrivatelyHint')}
            </Text>
          </View>
        )}
      </Screen>
      {publishing && (
        <PublishDialog
          jobId={jobId}
          onClose={() => setPublishing(false)}
          onDone={openJob}
        />
      )}
    </ReportContext>
  );
}

export default memo(ReportForm);

const styles = StyleSheet.create({
  private: { gap: space.inner },
});
