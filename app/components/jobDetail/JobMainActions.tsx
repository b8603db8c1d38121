import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from '../controls';

interface Props {
  job: Job;
  onPublish: () => void;
}

export default function JobMainActions({
  job,
  onPublish,
}: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const isDraft = job.status === 'draft';
  return (
    <View style={styles.row}>
      <Button
        icon="pen"
        label={t('action.edit')}
        variant={isDraft ? 'outline' : 'primary'}
        style={styles.button}
        onPress={() => navigation.navigate('ReportForm', { jobId: job.id })}
      />
      {isDraft && (
        <Button
          icon="paper-plane"
          label={t('action.publish')}
          style={styles.button}
          onPress={onPublish}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1, minWidth: '45%' },
});
