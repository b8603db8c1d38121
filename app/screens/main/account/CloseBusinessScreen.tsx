import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeBusiness } from '../../../api/business';
import FinalStepForm from '../../../components/account/FinalStepForm';
import { toast } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function CloseBusinessScreen(): ReactElement {
  const { t } = useTranslation('business');
  const name = useMe().business?.name;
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
        await closeBusiness(input);
        toast(t('close.done', { name }));
      }}
    />
  );
}
