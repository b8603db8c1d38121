import { zodResolver } from '@hookform/resolvers/zod';
import { hideInput, type PublicJob } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hideReport } from '../../api/moderation';
import {
  Dialog,
  ErrorNotice,
  FormTextField,
  Text,
  toast,
  useSubmit,
} from '../controls';
import PublicJobRow from '../job/PublicJobRow';

interface Props {
  job: PublicJob;
  onClose: () => void;
}

export default function HideReportDialog({
  job,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const form = useForm({
    resolver: zodResolver(hideInput),
    defaultValues: { reason: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ reason }) => {
    await hideReport(job.id, reason);
    toast(t('hide.done'));
    onClose();
  });
  const { isDirty } = form.formState;

  return (
    <Dialog
      visible
      title={t('hide.title')}
      // A stray tap beside the dialog must not lose the reason.
      onDismiss={() => isDirty || onClose()}
      actions={[
        { label: t('common:cancel'), onPress: onClose },
        { label: t('hide.confirm'), variant: 'danger', busy, onPress: submit },
      ]}
    >
      <PublicJobRow job={job} />
      <Text tone="muted">
        {t('hide.message', { company: job.company.name })}
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        multiline
        label={t('hide.reason')}
      />
      <ErrorNotice {...failure} />
    </Dialog>
  );
}
