import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { leaveTeam } from '../../../api/team';
import EffectList, {
  type Effect,
} from '../../../components/account/EffectList';
import FormScreen from '../../../components/account/FormScreen';
import { confirm, toast, useSubmit } from '../../../components/controls';
import { useMe } from '../../../store/session';
import { useUnsentCount } from '../../../store/unsentWork';

export default function LeaveBusinessScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { business } = useMe();
  const name = business?.name;
  const count = useUnsentCount();

  const submission = useSubmit(useForm(), async () => {
    const sure = await confirm({
      title: t('leave.question', { name }),
      message: t('leave.warning'),
      confirmLabel: t('leave.confirm'),
      danger: true,
    });
    if (!sure || !business) return;
    const done = await leaveTeam(business.id);
    toast(t(done ? 'leave.done' : 'leave.notDone', { name }));
  });

  const effects: Effect[] = [
    { icon: 'lock', text: t('leave.effects.access') },
    ...(count > 0
      ? [{ icon: 'mobile-screen', text: t('leave.effects.unsent', { count }) }]
      : []),
    { icon: 'clipboard-list', text: t('leave.effects.jobs'), kept: true },
    { icon: 'house', text: t('leave.effects.account'), kept: true },
  ];

  return (
    <FormScreen danger submission={submission} action={t('leave.submit')}>
      <EffectList title={t('leave.title')} effects={effects} />
    </FormScreen>
  );
}
