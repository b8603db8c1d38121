import { formatDistanceStrict, milliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow, useServerClock } from '../../store/serverClock';
import { Notice } from '../controls';

const WRONG_BY_MS = milliseconds({ minutes: 30 });

export default function ClockNotice(): ReactElement | null {
  const { t } = useTranslation('report');
  const right = serverNow(useServerClock());
  const now = new Date();
  if (Math.abs(now.getTime() - right.getTime()) < WRONG_BY_MS) return null;
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t(now < right ? 'clock.behind' : 'clock.ahead', {
        span: formatDistanceStrict(now, right),
      })}
      message={t('clock.message')}
    />
  );
}
