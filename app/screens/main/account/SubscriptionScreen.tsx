import { FREE_PLAN, type PlanStatus } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../../api/billing';
import PlanActions from '../../../components/billing/PlanActions';
import UsageBar from '../../../components/billing/UsageBar';
import {
  QueryView,
  Screen,
  Section,
  StatRow,
} from '../../../components/controls';
import { formatInstantDay } from '../../../locales/dates';

export default function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const query = usePlan();

  function term({ plan, planExpiresAt }: PlanStatus): string | undefined {
    if (!planExpiresAt) return undefined;
    return t(plan === 'pro' ? 'until' : 'lapsed', {
      date: formatInstantDay(planExpiresAt),
    });
  }

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        query.data?.plan === 'free' && (
          <PlanActions purchasable={query.data.purchasable} />
        )
      }
    >
      <QueryView query={query}>
        {status => {
          const free = status.plan === 'free';
          return (
            <>
              <Section title={t('use')}>
                <StatRow
                  caption={t('current')}
                  value={t(`plan.${status.plan}`)}
                  detail={term(status)}
                  icon="star"
                  tone={free ? 'muted' : 'accent'}
                />
                <UsageBar
                  label={t('jobsUsed')}
                  used={status.publishedThisMonth}
                  limit={free ? FREE_PLAN.publishedPerMonth : null}
                />
                <UsageBar
                  label={t('seatsUsed')}
                  used={status.activeInspectors}
                  limit={free ? FREE_PLAN.inspectors : null}
                />
              </Section>
              <Section title={t('proTitle')}>
                <StatRow
                  leadingIcon="infinity"
                  value={t('proJobs')}
                  detail={t('proJobsDetail', {
                    limit: FREE_PLAN.publishedPerMonth,
                  })}
                />
                <StatRow
                  leadingIcon="users"
                  value={t('proSeats')}
                  detail={t('proSeatsDetail', { limit: FREE_PLAN.inspectors })}
                />
              </Section>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
