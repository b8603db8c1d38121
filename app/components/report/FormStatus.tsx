import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { partAt } from '../../sync/merge';
import { FieldError, Text } from '../controls';
import { useReport } from './reportContext';
import SyncPill from '../job/SyncPill';
import { usePartWords } from './usePartWords';

/** The line above the form's buttons: what stops it being saved, or else where it stands. */
export default function FormStatus({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('report');
  const queue = useJobQueue();
  const { labelOf } = usePartWords();
  const blank = useLocalJob(jobId, () => queue.isBlank(jobId));
  const labels = useReport((fields, problems) => [
    ...new Set(
      Object.keys(problems).map(path => labelOf(partAt(path), fields)),
    ),
  ]);

  if (labels.length > 0)
    return (
      <FieldError message={t('form.check', { fields: labels.join(', ') })} />
    );
  if (blank)
    return (
      <Text variant="caption" tone="muted">
        {t('form.autosave')}
      </Text>
    );
  return <SyncPill jobId={jobId} />;
}
