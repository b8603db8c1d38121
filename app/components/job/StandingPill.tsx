import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStanding } from '../../hooks/localJobs';
import type { Standing } from '../../sync/standing';
import { space, type Tone } from '../../theme';
import { ProgressBar, StatusPill } from '../controls';

export const STANDING_LOOKS: Record<
  Standing['kind'],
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

export default function StandingPill({ jobId }: Props): ReactElement {
  const { t } = useTranslation('report');
  const standing = useStanding(jobId);

  return (
    <View style={styles.standing}>
      <StatusPill
        label={t(`standing.${standing.kind}`, { ...standing })}
        {...STANDING_LOOKS[standing.kind]}
      />
      {standing.kind === 'sending' && (
        <View style={styles.bar}>
          <ProgressBar
            value={standing.progress}
            label={t('standing.progress')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.inner },
  bar: { flexGrow: 1, minWidth: 48 },
});
