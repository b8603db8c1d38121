import { zodResolver } from '@hookform/resolvers/zod';
import { transferInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { transferBusiness } from '../../../api/business';
import { useTeam } from '../../../api/team';
import FormScreen from '../../../components/account/FormScreen';
import { FIELD_KINDS } from '../../../components/auth/fieldKinds';
import {
  confirm,
  Dropdown,
  EmptyState,
  FormTextField,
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
  const { t } = useTranslation(['business', 'account']);
  const team = useTeam();
  const heirs =
    team.data?.members.filter(
      ({ role, status }) => role === 'inspector' && status === 'active',
    ) ?? [];
  const form = useForm({
    resolver: zodResolver(
      transferInput.extend({
        userId: z.string().min(1, t('transfer.missing')),
      }),
    ),
    defaultValues: { userId: '', password: '' },
  });

  const submission = useSubmit(
    form,
    async input => {
      const name = heirs.find(heir => heir.userId === input.userId)?.name;
      const sure = await confirm({
        title: t('transfer.question', { name }),
        message: t('transfer.warning'),
        confirmLabel: t('transfer.confirm'),
        danger: true,
      });
      if (!sure) return;
      const done = await transferBusiness(input);
      toast(t(done ? 'transfer.done' : 'transfer.notDone', { name }));
    },
    { wrong_password: 'password' },
  );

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
      <FormTextField
        {...FIELD_KINDS.currentPassword}
        control={form.control}
        name="password"
        label={t('account:yourPassword')}
      />
    </FormScreen>
  );
}
