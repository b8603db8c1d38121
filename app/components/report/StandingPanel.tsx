import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../api/online';
import { useJobQueue } from '../../store/jobQueue';
import { useStanding } from '../../hooks/localJobs';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { Button, Notice, ProgressBar } from '../controls';
import ClashChoices from './ClashChoices';
import { confirmDiscard } from './confirmDiscard';
import { STANDING_LOOKS } from '../job/StandingPill';

interface Props {
  jobId: string;
  /** The form is already open, so there is no button to it. */
  inForm?: boolean;
}

interface Action {
  label: string;
  onPress(): void;
}

/** Why a job is not synced, and what mends it. For a screen whose route has a `jobId`. */
export default function StandingPanel({
  jobId,
  inForm,
}: Props): ReactElement | null {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation<ScreenProps<'JobDetail'>['navigation']>();
  const queue = useJobQueue();
  const online = useOnline();
  const standing = useStanding(jobId);
  if (standing.kind === 'synced') return null;

  const retry = { label: t('common:retry'), onPress: () => queue.retry(jobId) };
  const toForm = (label: string): Action[] =>
    inForm
      ? []
      : [
          {
            label,
            onPress: () => navigation.navigate('ReportForm', { jobId }),
          },
        ];
  const keepAsNew = {
    label: t('standing.keepAsNew'),
    onPress: () => navigation.setParams({ jobId: queue.keepAsNew(jobId) }),
  };
  const discard = {
    label: t('standing.discard'),
    async onPress() {
      if (!(await confirmDiscard())) return;
      if (standing.kind === 'unsaved') return queue.discardUnsaved(jobId);
      const job = queue.get(jobId);
      if (!job?.server || job.deletedElsewhere) navigation.goBack();
      queue.discard(jobId);
    },
  };

  function explain(): [message: string, actions: Action[]] {
    switch (standing.kind) {
      case 'unsaved':
        return [
          t('standing.unsavedMessage'),
          [...toForm(t('standing.review')), discard],
        ];
      case 'attention':
        return [
          t(`standing.trouble.${standing.trouble}`, { ...standing }),
          {
            deleted: [keepAsNew, discard],
            clash: [],
            refused: [...toForm(t('standing.edit')), retry, discard],
            file: [retry, ...toForm(t('standing.edit'))],
            unstored: [retry],
          }[standing.trouble],
        ];
      default: {
        const reason = 'waitingFor' in standing && standing.waitingFor;
        if (!online) return [t('standing.offline'), []];
        return reason
          ? [t('standing.delayed', { reason }), [retry]]
          : [t('standing.underWay'), []];
      }
    }
  }
  const [message, actions] = explain();

  return (
    <View style={styles.panel}>
      <Notice
        title={t(`standing.${standing.kind}`, { ...standing })}
        message={message}
        {...STANDING_LOOKS[standing.kind]}
      />
      {standing.kind === 'sending' && (
        <ProgressBar value={standing.progress} label={t('standing.progress')} />
      )}
      {standing.kind === 'attention' && standing.trouble === 'clash' && (
        <ClashChoices jobId={jobId} />
      )}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              compact
              variant={index === 0 ? 'primary' : 'outline'}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.inner },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inner },
});
