import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeBusiness } from '../../../api/business';
import FinalStepForm from '../../../components/account/FinalStepForm';
import { toast } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function CloseBusinessScreen(): ReactElement | null {
  const { t } = useTranslation('business');
  const { business } = useMe();
  if (!business) return null;
  const { id: businessId, name } = business;
  return (
    <FinalStepForm
      title={t('close.title')}
      effects={[
        { icon: 'users-slash', text: t('close.effects.team') },
        { icon: 'calendar-xmark', text: t('close.effects.requests') },
        { icon: 'trash', text: t('close.effects.deleted') },
        { icon: 'map-location-dot', text: t('close.effects.kept'), kept: true },
      ]}
      action={t('close.submit')}
      question={{
        title: t('close.question', { name }),
        message: t('close.warning'),
        confirmLabel: t('close.confirm'),
      }}
      onConfirmed={async input => {
        const done = await closeBusiness({ ...input, businessId });
        toast(t(done ? 'close.done' : 'close.notDone', { name }));
      }}
    />
  );
}
