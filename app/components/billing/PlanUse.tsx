import { FREE_PLAN } from '@pestwatch/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../api/billing';
import UsageBar from './UsageBar';

/** How much of the free plan's month is used. Pro has nothing to show. */
export default function PlanUse(): ReactElement | null {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { data } = usePlan();
  if (data?.plan !== 'free') return null;
  return (
    <UsageBar
      label={t('freeJobsUsed')}
      used={data.publishedThisMonth}
      limit={FREE_PLAN.publishedPerMonth}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
