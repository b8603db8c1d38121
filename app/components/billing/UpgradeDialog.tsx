import { FREE_PLAN } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan, usePurchase } from '../../api/billing';
import { useRole } from '../../store/session';
import { Dialog, ErrorNotice, Text, toast } from '../controls';

const LIMITS = {
  jobs: FREE_PLAN.publishedPerMonth,
  seats: FREE_PLAN.inspectors,
};
export type PlanLimit = keyof typeof LIMITS;

interface Props {
  limit: PlanLimit;
  onClose: (upgraded: boolean) => void;
}

export default function UpgradeDialog({ limit, onClose }: Props): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const isOwner = useRole() === 'owner';
  const purchasable = usePlan().data?.purchasable ?? true;
  const purchase = usePurchase();
  const dismiss = (): void => onClose(false);

  function upgrade(): void {
    purchase.mutate(undefined, {
      onSuccess() {
        toast(t('upgraded'));
        onClose(true);
      },
    });
  }

  const ownerAdvice = purchasable ? 'limit.offer' : 'askOperator';
  return (
    <Dialog
      visible
      title={t('limit.title')}
      onDismiss={dismiss}
      actions={
        isOwner && purchasable
          ? [
              { label: t('notNow'), onPress: dismiss },
              {
                label: t('upgrade'),
                onPress: upgrade,
                busy: purchase.isPending,
              },
            ]
          : [{ label: t('common:close'), onPress: dismiss }]
      }
    >
      <Text center tone="muted">
        {t(`limit.${limit}`, { limit: LIMITS[limit] })}
      </Text>
      <Text center>{t(isOwner ? ownerAdvice : 'askOwner')}</Text>
      <ErrorNotice error={purchase.error} />
    </Dialog>
  );
}
