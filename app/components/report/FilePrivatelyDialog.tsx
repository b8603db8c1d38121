import type { Job } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveJob } from '../../api/jobs';
import { Dialog, ErrorNotice, Text, toast } from '../controls';
import type { MoveDialogProps } from './PublishDialog';
import SendingFirst from './SendingFirst';
import { useConfirmedLate } from './useConfirmedLate';
import { useSentFirst } from './useSentFirst';

export default function FilePrivatelyDialog({
  jobId,
  onClose,
  onDone,
}: MoveDialogProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const sent = useSentFirst(jobId);
  const archive = useArchiveJob(jobId);

  function finish(filed: Job): void {
    toast(t('private.done'));
    onClose();
    onDone?.(filed);
  }
  useConfirmedLate({ jobId, to: 'archived', failed: archive.isError }, finish);

  return (
    <Dialog
      visible
      title={t('private.title')}
      onDismiss={onClose}
      actions={[
        { label: t('common:cancel'), onPress: onClose },
        {
          label: t('private.confirm'),
          disabled: !sent,
          busy: archive.isPending,
          onPress: () => archive.mutate(undefined, { onSuccess: finish }),
        },
      ]}
    >
      <Text>{t('private.message')}</Text>
      {!sent && (
        <SendingFirst jobId={jobId} offlineMessage={t('private.offline')} />
      )}
      <ErrorNotice error={archive.error} />
    </Dialog>
  );
}
