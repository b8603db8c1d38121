import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Text,
} from '../../../components/controls';
import { useShownJob } from '../../../components/jobDetail/useShownJob';
import SentDocument from '../../../components/viewer/SentDocument';
import SentPhoto from '../../../components/viewer/SentPhoto';
import StagedPage from '../../../components/viewer/StagedPage';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { useStagedFiles } from '../../../hooks/localJobs';
import { space } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export default function AttachmentViewerScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { t } = useTranslation('jobs');
  const { jobId, attachmentId } = route.params;
  const { job, query } = useShownJob(jobId);
  const files = [...(job?.attachments ?? []), ...useStagedFiles(jobId)];
  const index = files.findIndex(file => file.id === attachmentId);
  const file = files[index];
  useScreenTitle(file?.name ?? t('viewer.title'));

  if (!file) {
    return (
      <Screen>
        <QueryView query={{ ...query, data: job }}>
          {() => (
            <EmptyState
              icon="file-circle-xmark"
              title={t('viewer.gone')}
              action={{ label: t('viewer.back'), onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const turn = (step: 1 | -1): void => {
    const next = files[index + step];
    if (next) navigation.setParams({ attachmentId: next.id });
  };
  const pager = files.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        repeats
        icon="chevron-left"
        label={t('viewer.previous')}
        disabled={index === 0}
        onPress={() => turn(-1)}
      />
      <Text aria-live="polite">
        {t('viewer.position', { at: index + 1, of: files.length })}
      </Text>
      <IconButton
        repeats
        icon="chevron-right"
        label={t('viewer.next')}
        disabled={index === files.length - 1}
        onPress={() => turn(1)}
      />
    </View>
  );

  return (
    <Screen scroll={false} padded={false} footer={pager}>
      {'storedName' in file ? (
        <StagedPage key={file.id} file={file} onSwipe={turn} />
      ) : file.mime === 'application/pdf' ? (
        <SentDocument key={file.id} file={file} />
      ) : (
        <SentPhoto key={file.id} file={file} onSwipe={turn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.block,
  },
});
