import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStagedFiles } from '../../hooks/localJobs';
import { space } from '../../theme';
import FileRow from './FileRow';
import StagedPicture from './StagedPicture';

interface Props {
  jobId: string;
  openable?: boolean;
}

/** A job's files that the server has not confirmed yet. */
export default function StagedFileTiles({
  jobId,
  openable,
}: Props): ReactElement | null {
  const files = useStagedFiles(jobId);
  if (files.length === 0) return null;
  return (
    <View style={styles.files}>
      {files.map(file => (
        <FileRow
          key={file.id}
          jobId={jobId}
          file={file}
          state={file.state}
          progress={file.progress}
          message={file.message}
          openable={openable}
          picture={
            file.mime.startsWith('image/') && (
              <StagedPicture storedName={file.storedName} />
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ files: { gap: space.inner } });
