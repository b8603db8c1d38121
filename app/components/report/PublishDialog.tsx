import type { Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/errorMessage';
import { hasCode, isUnreachable } from '../../api/errors';
import { usePreview, usePublishJob } from '../../api/publishing';
import { promptUpgrade } from '../billing/upgradePrompt';
import { Dialog, ErrorNotice, LoadingState, Notice, toast } from '../controls';
import PublicPreview from './PublicPreview';
import SendingFirst from './SendingFirst';
import { useConfirmedLate } from './useConfirmedLate';
import { useSentFirst } from './useSentFirst';

export interface MoveDialogProps {
  jobId: string;
  onClose(): void;
  onDone?(job: Job): void;
}

/** Publishing is never queued: it takes a tap on a preview that the server has just given. */
export default function PublishDialog({
  jobId,
  onClose,
  onDone,
}: MoveDialogProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const sent = useSentFirst(jobId);
  const preview = usePreview(jobId, sent);
  const publish = usePublishJob();
  const [upgrading, setUpgrading] = useState(false);
  const shown =
    sent && preview.isSuccess && !preview.isFetching && preview.data;

  function finish(published: Job): void {
    toast(t('publish.done'));
    onClose();
    onDone?.(published);
  }
  useConfirmedLate({ jobId, to: 'published', failed: publish.isError }, finish);

  function send(job: Job): void {
    publish.mutate(job, {
      onSuccess: finish,
      async onError(error) {
        if (hasCode(error, 'stale_version')) await preview.refetch();
        if (!hasCode(error, 'plan_limit')) return;
        setUpgrading(true);
        if (!(await promptUpgrade('jobs'))) return onClose();
        publish.reset();
        setUpgrading(false);
      },
    });
  }

  function edit(): void {
    onClose();
    navigation.navigate('ReportForm', { jobId });
  }

  function failure(): ReactElement {
    if (hasCode(publish.error, 'stale_version'))
      return <Notice tone="warning" message={t('publish.changed')} />;
    if (isUnreachable(publish.error))
      return <Notice tone="warning" message={t('publish.unsure')} />;
    return <ErrorNotice error={publish.error} />;
  }

  function body(): ReactElement {
    if (!sent)
      return (
        <SendingFirst jobId={jobId} offlineMessage={t('publish.offline')} />
      );
    if (shown) return <PublicPreview job={shown.shown} />;
    if (preview.isFetching || !preview.isError) return <LoadingState />;
    if (hasCode(preview.error, 'invalid'))
      return (
        <Notice
          tone="warning"
          title={t('publish.incomplete')}
          message={errorMessage(preview.error)}
          action={{ label: t('sync.edit'), onPress: edit }}
        />
      );
    const retry = { label: t('common:retry'), onPress: preview.refetch };
    return isUnreachable(preview.error) ? (
      <Notice tone="warning" message={t('publish.offline')} action={retry} />
    ) : (
      <ErrorNotice error={preview.error} onRetry={retry.onPress} />
    );
  }

  return (
    <Dialog
      visible={!upgrading}
      title={t('publish.title')}
      onDismiss={() => !publish.isPending && onClose()}
      actions={[
        {
          label: t('common:cancel'),
          disabled: publish.isPending,
          onPress: onClose,
        },
        {
          label: t('publish.confirm'),
          disabled: !shown,
          busy: publish.isPending,
          onPress: () => shown && send(shown.job),
        },
      ]}
    >
      {failure()}
      {body()}
    </Dialog>
  );
}
