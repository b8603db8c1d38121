import type { JobStatus } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../controls';
import { STATUS_TONES } from './jobTones';

interface Props {
  status: JobStatus;
}

export default function JobStatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation('common');
  return (
    <StatusPill label={t(`jobStatus.${status}`)} tone={STATUS_TONES[status]} />
  );
}
