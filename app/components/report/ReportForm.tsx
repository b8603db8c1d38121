import {
  EMPTY_JOB,
  isMeantPrivate,
  type Completeness,
} from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { shownFields, statusOf } from '../../sync/localJob';
import { syncStatusOf } from '../../sync/syncStatus';
import type { ScreenProps } from '../../types/navigation';
import { Screen, toast } from '../controls';
import type { ButtonProps } from '../controls/Button';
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
import PlaceSection from './PlaceSection';
import PublishDialog from './PublishDialog';
import { ReportContext } from './reportContext';
import TreatmentSection from './TreatmentSection';
import { useReportChecks } from './useReportChecks';

function ReportForm({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation<ScreenProps<'ReportForm'>['navigation']>();
  const queue = useJobQueue();
  const { report, check } = useReportChecks(jobId);
  const [attempt, setAttempt] = useState(0);
  const { status, nothingFound, meantPrivate } = useLocalJob(jobId, job => {
    const fields = job ? shownFields(job) : EMPTY_JOB;
    return {
      status: job ? statusOf(job) : 'draft',
      nothingFound: fields.nothingFound,
      meantPrivate: isMeantPrivate(fields),
    };
  });
  const isDraft = status === 'draft';
  const [publishing, setPublishing] = useState(false);
  const showTrouble = (): void => setAttempt(attempt + 1);
  const openJob = (): void => navigation.popTo('JobDetail', { jobId });

  /** Saves, and tells whether the form can be left. A known problem keeps it open, and is shown. */
  function saveAs(level?: Completeness): boolean {
    Keyboard.dismiss();
    showTrouble();
    if (Object.keys(check(level)).length > 0) return false;
    if (level !== 'private' || !queue.isUnstarted(jobId)) queue.save(jobId);
    return syncStatusOf(queue.get(jobId)).kind !== 'attention';
  }

  function save(): void {
    if (queue.isBlank(jobId) && !queue.isAddingFiles(jobId)) {
      toast(t('form.nothingToSave'));
    } else {
      if (!saveAs()) return;
      if (isDraft && onlineManager.isOnline()) queue.verify(jobId);
      announce(queue, jobId, isDraft ? 'draft' : 'changes');
    }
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

  function actions(): ButtonProps[] {
    if (!isDraft)
      return [
        { label: t('form.discardChanges'), onPress: discard },
        { label: t('form.saveChanges'), onPress: save },
      ];
    const keep = { label: t('form.saveDraft'), onPress: save };
    const file = { label: t('form.filePrivately'), onPress: filePrivately };
    const publish = {
      label: t('form.publish'),
      onPress: () => setPublishing(saveAs('public')),
    };
    if (nothingFound) return [keep, file];
    return meantPrivate ? [keep, publish, file] : [keep, file, publish];
  }
  const footer = (
    <FormFooter jobId={jobId} actions={actions()} onShowTrouble={showTrouble} />
  );

  return (
    <ReportContext value={report}>
      <Screen footer={footer} attempt={attempt}>
        <FormNotices jobId={jobId} status={status} attempt={attempt} />
        <PlaceSection />
        <FilesSection jobId={jobId} />
        <PestSection jobId={jobId} />
        <DetailsSection />
        <TreatmentSection />
        <FormSection title={t('section.notes')}>
          <JobDateField />
          <NotesField />
        </FormSection>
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
