import { isMeantPrivate, type Job, type JobFields } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStartReport } from '../../hooks/useStartReport';
import { space } from '../../theme';
import { Button } from '../controls';
import type { ButtonProps } from '../controls/Button';
import { useFilePrivately } from './useFilePrivately';

interface Props {
  job: Job;
  mayEdit: boolean;
  onPublish: () => void;
}

/** The same client, place and pest. What was found and done belongs to one visit, and would be printed as today's. */
function followUpOf(job: Job): Partial<JobFields> {
  const { client, address, lat, lng, type, species } = job;
  const otherSpecies = species === 'other' ? job.otherSpecies : '';
  const pest = { type, species, otherSpecies };
  return { client, address, lat, lng, ...pest, followUpOf: job.id };
}

export default function JobMainActions({
  job,
  mayEdit,
  onPublish,
}: Props): ReactElement {
  const { t } = useTranslation(['jobs', 'report']);
  const navigation = useNavigation();
  const startReport = useStartReport();
  const filePrivately = useFilePrivately(job);

  function mainAction(): ButtonProps {
    if (job.status !== 'draft')
      return {
        icon: 'calendar-plus',
        label: t('report:field.followUpOf'),
        onPress: () => startReport(followUpOf(job)),
      };
    return isMeantPrivate(job)
      ? {
          icon: 'lock',
          label: t('action.filePrivately'),
          onPress: filePrivately,
        }
      : { icon: 'paper-plane', label: t('action.publish'), onPress: onPublish };
  }

  return (
    <View style={styles.row}>
      {mayEdit && (
        <Button
          icon="pen"
          label={t('action.edit')}
          variant="outline"
          style={styles.button}
          onPress={() => navigation.navigate('ReportForm', { jobId: job.id })}
        />
      )}
      <Button style={styles.button} {...mainAction()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
  button: { flexGrow: 1 },
});
