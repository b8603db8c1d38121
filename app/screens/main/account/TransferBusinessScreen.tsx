import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { transferBusiness } from '../../../api/business';
import { useTeam } from '../../../api/team';
import FormScreen from '../../../components/account/FormScreen';
import {
  confirm,
  Dropdown,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  toast,
  useSubmit,
} from '../../../components/controls';
import type { ScreenProps } from '../../../types/navigation';

export default function TransferBusinessScreen({
  navigation,
}: ScreenProps<'TransferBusiness'>): ReactElement {
  const { t } = useTranslation('business');
  const team = useTeam();
  const heirs =
    team.data?.members.filter(
      ({ role, status }) => role === 'inspector' && status === 'active',
    ) ?? [];
  const form = useForm({ defaultValues: { userId: '' } });

  const submission = useSubmit(form, async ({ userId }) => {
    const name = heirs.find(heir => heir.userId === userId)?.name;
    const sure = await confirm({
      title: t('transfer.question', { name }),
      message: t('transfer.warning'),
      confirmLabel: t('transfer.confirm'),
      danger: true,
    });
    if (!sure) return;
    await transferBusiness(userId);
    toast(t('transfer.done', { name }));
  });

  if (heirs.length === 0) {
    return (
      <Screen>
        <QueryView query={team}>
          {() => (
            <EmptyState
              icon="users"
              title={t('transfer.nobody')}
              message={t('transfer.nobodyHint')}
              action={{
                label: t('transfer.openTeam'),
                onPress: () => navigation.navigate('Team'),
              }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <FormScreen submission={submission} action={t('transfer.submit')}>
      <Notice message={t('transfer.about')} />
      <Controller
        control={form.control}
        name="userId"
        rules={{ required: t('transfer.missing') }}
        render={({ field, fieldState }) => (
          <Dropdown
            label={t('transfer.newOwner')}
            options={heirs.map(({ userId, name, email }) => ({
              value: userId,
              label: `${name} (${email})`,
            }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
