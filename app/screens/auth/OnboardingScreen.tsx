import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshMe } from '../../api/account';
import { createBusiness, uploadLogo } from '../../api/business';
import { errorMessage } from '../../api/errorMessage';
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
import { needsOnboarding, useMe } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export default function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['business', 'navigation']);
  const isOnlyScreen = needsOnboarding(useMe());
  const form = useBusinessForm(null);
  useLeaveGuard(form.formState.isDirty);

  const { submit, busy, failure } = useSubmit(form, async ({ input, logo }) => {
    await createBusiness(input);
    // The business exists now, so a picture that fails must not keep its owner out.
    if (logo) {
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
