import type { HiddenJob } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowReport } from '../../api/moderation';
import { Button, ErrorNotice, Text, toast } from '../controls';
import ReportCard from './ReportCard';

export default function HiddenReportRow({
  job,
}: {
  job: HiddenJob;
}): ReactElement {
  const { t } = useTranslation('editor');
  const show = useShowReport(job);
  return (
    <ReportCard job={job}>
      <Text>{t('hidden.reason', { reason: job.hiddenReason })}</Text>
      <ErrorNotice error={show.error} />
      <Button
        compact
        variant="outline"
        icon="eye"
        label={t('hidden.show')}
        busy={show.isPending}
        onPress={() =>
          show.mutate(undefined, { onSuccess: () => toast(t('hidden.shown')) })
        }
      />
    </ReportCard>
  );
}
