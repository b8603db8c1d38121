import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStagedFiles } from '../../hooks/localJobs';
import { space } from '../../theme';
import { Section } from '../controls';
import StagedFileTiles from '../report/StagedFileTiles';
import AttachmentTile from '../job/AttachmentTile';

interface Props {
  job: Job;
}

export default function JobFiles({ job }: Props): ReactElement | null {
  const { t } = useTranslation('jobs');
  const count = job.attachments.length + useStagedFiles(job.id).length;
  if (count === 0) return null;
  return (
    <Section title={t('detail.files', { count })}>
      {job.attachments.length > 0 && (
        <View style={styles.grid}>
          {job.attachments.map(file => (
            <View key={file.id} style={styles.cell}>
              <AttachmentTile file={file} />
            </View>
          ))}
        </View>
      )}
      <StagedFileTiles jobId={job.id} openable />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.inner / 2 },
  cell: { width: '33.33%', padding: space.inner / 2 },
});
