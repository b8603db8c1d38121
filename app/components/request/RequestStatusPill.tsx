import type { RequestStatus } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { StatusPill } from '../controls';

interface Props {
  status: RequestStatus;
}

const TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  accepted: 'accent',
  declined: 'danger',
  completed: 'info',
  cancelled: 'muted',
};

export default function RequestStatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation('requests');
  return <StatusPill label={t(`status.${status}`)} tone={TONES[status]} />;
}
