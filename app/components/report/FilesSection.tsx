import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocalJob } from '../../store/jobQueue';
import { keptAttachments } from '../../sync/overlay';
import { Section, ServerImage } from '../controls';
import FileButtons from './FileButtons';
import FileRow from './FileRow';
import StagedFileTiles from './StagedFileTiles';

export default function FilesSection({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { t } = useTranslation('report');
  const sent = useLocalJob(jobId, job => (job ? keptAttachments(job) : []));

  return (
    <Section title={t('section.files')}>
      <FileButtons jobId={jobId} />
      {sent.map(file => (
        <FileRow
          key={file.id}
          jobId={jobId}
          file={file}
          state="sent"
          picture={
            file.thumbnailUrl !== null && (
              <ServerImage
                url={file.thumbnailUrl}
                style={StyleSheet.absoluteFill}
              />
            )
          }
        />
      ))}
      <StagedFileTiles jobId={jobId} />
    </Section>
  );
}
