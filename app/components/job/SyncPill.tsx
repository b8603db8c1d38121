import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/localJobs';
import type { SyncStatus } from '../../sync/syncStatus';
import { space, type Tone } from '../../theme';
import { ProgressBar, StatusPill } from '../controls';

export const SYNC_LOOKS: Record<
  SyncStatus['kind'],
  { tone: Exclude<Tone, 'text' | 'muted'>; icon: string }
> = {
  synced: { tone: 'accent', icon: 'circle-check' },
  onPhone: { tone: 'info', icon: 'mobile-screen' },
  sending: { tone: 'info', icon: 'cloud-arrow-up' },
  unsaved: { tone: 'warning', icon: 'pen' },
  attention: { tone: 'danger', icon: 'triangle-exclamation' },
};

interface Props {
  jobId: string;
}

export default function SyncPill({ jobId }: Props): ReactElement {
  const { t } = useTranslation('report');
  const sync = useSyncStatus(jobId);

  return (
    <View style={styles.sync}>
      <StatusPill
        label={t(`sync.${sync.kind}`, { ...sync })}
        {...SYNC_LOOKS[sync.kind]}
      />
      {sync.kind === 'sending' && (
        <View style={styles.bar}>
          <ProgressBar value={sync.progress} label={t('sync.progress')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sync: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  bar: { flexGrow: 1, minWidth: 48 },
});
