import { fieldsOf, sameJobFields, type Job } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasCode, isUnreachable } from '../../api/errors';
import { rememberJob } from '../../api/jobCache';
import { useJob } from '../../api/jobs';
import { useMoveJob, usePreview } from '../../api/publishing';
import { promptUpgrade } from '../billing/upgradePrompt';
import { Dialog, ErrorNotice, LoadingState, Notice, toast } from '../controls';
import PublicPreview from './PublicPreview';
import SendingFirst from './SendingFirst';
import ChangedNotice from './ChangedNotice';
import { usePartWords } from './usePartWords';
import { useSentFirst } from './useSentFirst';

interface Props {
  jobId: string;
  onClose(): void;
  onDone?(): void;
}

/** Publishing is never queued: it takes a tap on a preview that the server has just given. */
export default function PublishDialog({
  jobId,
  onClose,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const sent = useSentFirst(jobId);
  const preview = usePreview(jobId, sent);
  const publish = useMoveJob('publish');
  const { describeProblems } = usePartWords();
  const { data: latest } = useJob(jobId, { enabled: publish.isError });
  const [upgrading, setUpgrading] = useState(false);
  const fresh =
    sent && preview.isSuccess && !preview.isFetching && preview.data;
  const moved = fresh && fresh.job.status !== 'draft' && fresh.job.status;
  const shown = !moved && fresh;

  function finish(published: Job, previewed: Job | undefined): void {
    const asPreviewed = previewed && sameJobFields(published, previewed);
    toast(t(asPreviewed ? 'publish.done' : 'publish.doneElsewhere'));
    onClose();
    onDone?.();
  }

  // A publish whose reply was lost may have happened all the same.
  const publishedAnyway = publish.isError && latest?.status === 'published';
  const finishLate = useEffectEvent((): void => {
    if (!latest) return;
    rememberJob(latest);
    finish(latest, publish.variables);
  });
  useEffect(() => {
    if (publishedAnyway) finishLate();
  }, [publishedAnyway]);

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
      return <ChangedNotice title={t('publish.changed')} move={publish} />;
    if (isUnreachable(publish.error))
      return <Notice tone="warning" message={t('publish.unsure')} />;
    return <ErrorNotice error={publish.error} />;
  }

  function body(): ReactElement {
    if (!sent) return <SendingFirst jobId={jobId} />;
    if (shown) return <PublicPreview job={shown.shown} />;
    if (moved)
      return <Notice tone="warning" message={t(`changed.status.${moved}`)} />;
    if (preview.isFetching || !preview.isError) return <LoadingState />;
    if (preview.error instanceof ApiError && hasCode(preview.error, 'invalid'))
      return (
        <Notice
          tone="warning"
          title={t('publish.incomplete')}
          message={describeProblems(
            preview.error.fields,
            fieldsOf(latest ?? null),
          )}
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
