import { LIMITS } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPdfs, pickPhotos, takePhoto } from '../../device/pickers';
import type { PickResult } from '../../device/types';
import { useJobQueue, useLocalJob } from '../../store/jobQueue';
import { useIsAddingFiles } from '../../hooks/localJobs';
import { radius, space, useTheme } from '../../theme';
import { Icon, Notice, Spinner, Text, toast, Touchable } from '../controls';
import { attachPicked, fileCount, noMoreFilesReason } from './attachPicked';

type Picker = (room: number) => Promise<PickResult>;

const SOURCES = [
  { label: 'files.camera', icon: 'camera', pick: takePhoto },
  { label: 'files.gallery', icon: 'images', pick: pickPhotos },
  { label: 'files.pdf', icon: 'file-pdf', pick: pickPdfs },
] as const;

export default function FileButtons({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const queue = useJobQueue();
  const adding = useIsAddingFiles(jobId);
  const used = useLocalJob(jobId, fileCount);
  // Two devices can each add files up to the limit.
  const excess = used - LIMITS.attachmentsPerJob;
  const [refusals, setRefusals] = useState<string[]>([]);

  function refuse(reason: string): void {
    if (navigation.isFocused()) setRefusals(earlier => [...earlier, reason]);
    else toast(reason);
  }

  async function add(pick: Picker): Promise<void> {
    if (excess >= 0) return setRefusals([noMoreFilesReason()]);
    setRefusals([]);
    const result = await pick(-excess);
    if (result.outcome === 'cancelled') return;
    if (result.outcome !== 'picked')
      return refuse(t(`files.${result.outcome}`));

    for (const file of result.files) {
      const reason = await attachPicked(queue, jobId, file);
      if (reason !== null)
        refuse(t('files.refused', { name: file.name, reason }));
    }
  }

  return (
    <>
      <View style={styles.sources}>
        {SOURCES.map(({ label, icon, pick }) => (
          <Touchable
            key={label}
            disabled={adding}
            onPress={() => queue.addFiles(jobId, () => add(pick))}
            style={[styles.source, { backgroundColor: colors.card }]}
          >
            <Icon name={icon} size={20} tone="accent" />
            <Text variant="caption" center>
              {t(label)}
            </Text>
          </Touchable>
        ))}
      </View>
      {adding && (
        <View role="status" style={styles.adding}>
          <Spinner color={colors.muted} />
          <Text variant="caption" tone="muted">
            {t('files.adding')}
          </Text>
        </View>
      )}
      {refusals.length > 0 && (
        <Notice tone="danger" message={refusals.join('\n')} />
      )}
      <Text variant="caption" tone="muted">
        {t(excess > 0 ? 'files.tooMany' : 'files.hint', {
          used,
          excess,
          most: LIMITS.attachmentsPerJob,
          megabytes: LIMITS.fileBytes / 2 ** 20,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: space.inner },
  adding: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  source: {
    flex: 1,
    minHeight: 72,
    paddingVertical: space.inner,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inner / 2,
    padding: space.inner / 2,
    borderRadius: radius.tile,
  },
});
