import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePurchase, useRestore } from '../../api/billing';
import { useRole } from '../../store/session';
import { Button, confirm, ErrorNotice, Notice, toast } from '../controls';

/** The ways from the free plan to Pro. */
export default function PlanActions({
  purchasable,
}: {
  purchasable: boolean;
}): ReactElement {
  const { t } = useTranslation('billing');
  const role = useRole();
  const purchase = usePurchase();
  const restore = useRestore();

  async function upgrade(): Promise<void> {
    restore.reset();
    if (
      await confirm({
        title: t('upgradeQuestion'),
        message: t('limit.offer'),
        confirmLabel: t('upgradeConfirm'),
      })
    ) {
      purchase.mutate();
    }
  }

  function restorePurchase(): void {
    purchase.reset();
    restore.mutateAsync().then(
      ({ plan }) => toast(t(`restored.${plan}`)),
      () => undefined,
    );
  }

  if (role !== 'owner') return <Notice message={t('askOwner')} />;
  return (
    <>
      <ErrorNotice error={purchase.error ?? restore.error} />
      {purchasable ? (
        <Button
          label={t('upgrade')}
          busy={purchase.isPending}
          onPress={upgrade}
        />
      ) : (
        <Notice message={t('askOperator')} />
      )}
      <Button
        variant="link"
        label={t('restore')}
        busy={restore.isPending}
        onPress={restorePurchase}
      />
    </>
  );
}
