import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from '../controls';

export default function JobRecordActions({
  job,
}: {
  job: Job;
}): ReactElement | null {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  if (job.version === 0) return null;
  return (
    <View style={styles.row}>
      <Button
        compact
        variant="outline"
        icon="clock-rotate-left"
        label={t('history.open')}
        style={styles.button}
        onPress={() => navigation.navigate('JobHistory', { jobId: job.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1 },
});
