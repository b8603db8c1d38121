import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShareReport } from '../../api/records';
import { useSyncStatus } from '../../hooks/localJobs';
import { space } from '../../theme';
import { Button, ErrorNotice, Notice } from '../controls';

export default function JobRecordActions({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const report = useShareReport(job);
  const synced = useSyncStatus(job.id).kind === 'synced';
  const [askedEarly, setAskedEarly] = useState(false);

  // The server makes the report, and would leave out what only this phone has.
  function shareReport(): void {
    setAskedEarly(!synced);
    if (synced) report.mutate();
    else report.reset();
  }

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button
          compact
          variant="outline"
          icon="file-pdf"
          label={t('report.share')}
          busy={report.isPending}
          style={styles.button}
          onPress={shareReport}
        />
        {job.version > 0 && (
          <Button
            compact
            variant="outline"
            icon="clock-rotate-left"
            label={t('history.open')}
            style={styles.button}
            onPress={() => navigation.navigate('JobHistory', { jobId: job.id })}
          />
        )}
      </View>
      {askedEarly && !synced && (
        <Notice tone="warning" message={t('report.unsent')} />
      )}
      <ErrorNotice error={report.error} onRetry={shareReport} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.inner },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1 },
});
