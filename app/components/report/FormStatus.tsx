import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { partAt } from '../../sync/merge';
import { Button, FieldError, Text } from '../controls';
import { useReport } from './reportContext';
import SyncPill from '../job/SyncPill';
import { usePartWords } from './usePartWords';
import { useTroubleWords } from './useTroubleWords';

interface Props {
  jobId: string;
  onShowTrouble(): void;
}

/** The line above the form's buttons: what stops it being saved, or else how much of it is sent. */
export default function FormStatus({
  jobId,
  onShowTrouble,
}: Props): ReactElement {
  const { t } = useTranslation('report');
  const queue = useJobQueue();
  const { labelOf } = usePartWords();
  const unstarted = useLocalJob(jobId, () => queue.isUnstarted(jobId));
  const trouble = useTroubleWords(jobId);
  const labels = useReport((fields, problems) => [
    ...new Set(
      Object.keys(problems).map(path => labelOf(partAt(path), fields)),
    ),
  ]);

  if (labels.length > 0)
    return (
      <FieldError message={t('form.check', { fields: labels.join(', ') })} />
    );
  if (trouble)
    return (
      <View style={styles.trouble}>
        <View style={styles.words}>
          <FieldError message={trouble.summary} />
        </View>
        <Button
          variant="link"
          label={t(trouble.trouble === 'clash' ? 'form.choose' : 'form.show')}
          onPress={onShowTrouble}
        />
      </View>
    );
  if (unstarted)
    return (
      <Text variant="caption" tone="muted">
        {t('form.autosave')}
      </Text>
    );
  return <SyncPill jobId={jobId} />;
}

const styles = StyleSheet.create({
  trouble: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
