import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../../api/auth';
import type { Effect } from '../../../components/account/EffectList';
import FinalStepForm from '../../../components/account/FinalStepForm';
import { Button, Notice, Screen, toast } from '../../../components/controls';
import { endSession, useMe, useRole, useSession } from '../../../store/session';
import { forgetUnsentWork, useUnsentCount } from '../../../store/unsentWork';
import type { ScreenProps } from '../../../types/navigation';

export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['account', 'navigation']);
  const { user, business, membership } = useMe();
  const role = useRole();
  const count = useUnsentCount();

  if (role === 'owner') {
    return (
      <Screen>
        <Notice
          tone="warning"
          message={t('delete.ownerFirst', { name: business?.name })}
        />
        {(['TransferBusiness', 'CloseBusiness'] as const).map(name => (
          <Button
            key={name}
            variant="outline"
            label={t(`navigation:titles.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Screen>
    );
  }

  const effects: Effect[] = [{ icon: 'trash', text: t('delete.effects.own') }];
  if (count > 0)
    effects.push({
      icon: 'mobile-screen',
      text: t('delete.effects.unsent', { count }),
    });
  if (membership)
    effects.push({
      icon: 'clipboard-list',
      text: t('delete.effects.jobs'),
      kept: true,
    });

  async function remove(input: { password: string }): Promise<void> {
    const { session } = useSession.getState();
    if (!session) return;
    await deleteAccount(session, input);
    forgetUnsentWork(session);
    endSession();
    toast(t('delete.done'));
  }

  return (
    <FinalStepForm
      title={t('delete.title')}
      effects={effects}
      action={t('delete.submit')}
      question={{
        title: t('delete.question'),
        message: t('delete.warning', { email: user.email }),
        confirmLabel: t('delete.confirm'),
      }}
      onConfirmed={remove}
    />
  );
}
