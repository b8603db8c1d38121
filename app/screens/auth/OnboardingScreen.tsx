import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { becomeResident, refreshMe } from '../../api/account';
import { createBusiness, uploadLogo } from '../../api/business';
import { errorMessage } from '../../api/errorMessage';
import { hasCode } from '../../api/errors';
import SignOutButton from '../../components/account/SignOutButton';
import AuthFrame from '../../components/auth/AuthFrame';
import BusinessFields from '../../components/business/BusinessFields';
import { useBusinessForm } from '../../components/business/useBusinessForm';
import {
  Button,
  ErrorNotice,
  toast,
  useLeaveGuard,
  useSubmit,
} from '../../components/controls';
import { newUuid } from '../../device/uuid';
import { needsOnboarding, useMe } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export default function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['business', 'navigation']);
  const isOnlyScreen = needsOnboarding(useMe());
  const form = useBusinessForm(null);
  const [id] = useState(newUuid);
  const leave = useLeaveGuard(form.formState.isDirty);
  const carryOn = useMutation({ mutationFn: becomeResident });
  const goHome = (): void =>
    leave(() => navigation.reset({ routes: [{ name: 'Tabs' }] }));

  const { submit, busy, failure } = useSubmit(form, async ({ input, logo }) => {
    try {
      await createBusiness({ ...input, id });
    } catch (error) {
      if (!hasCode(error, 'already_a_member')) throw error;
      const { business } = await refreshMe();
      return toast(t('onboarding.notDone', { name: business?.name }));
    }
    // The business exists now, so a picture that fails must not keep its owner out.
    if (logo && logo !== 'removed') {
      await uploadLogo(logo).catch(error =>
        toast(t('onboarding.logoFailed', { reason: errorMessage(error) })),
      );
    }
    await refreshMe();
  });

  return (
    <AuthFrame
      heading={t('onboarding.heading')}
      subtitle={t('onboarding.subtitle')}
    >
      <BusinessFields form={form} shape="pill" />
      <ErrorNotice {...failure} />
      <Button label={t('onboarding.submit')} busy={busy} onPress={submit} />
      {isOnlyScreen && (
        <View>
          <Button
            variant="link"
            label={t('onboarding.invited')}
            onPress={() => navigation.navigate('RedeemInvite')}
          />
          <Button
            variant="link"
            label={t('onboarding.resident')}
            busy={carryOn.isPending}
            onPress={() => carryOn.mutate(undefined, { onSuccess: goHome })}
          />
          <ErrorNotice error={carryOn.error} />
          <SignOutButton variant="link" />
          <Button
            variant="link"
            label={t('navigation:titles.DeleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      )}
    </AuthFrame>
  );
}
