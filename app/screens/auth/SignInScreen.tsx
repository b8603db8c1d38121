import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CAN_CHANGE_SERVER, DEFAULT_SERVER_URL } from '../../api/defaultServer';
import AuthFrame from '../../components/auth/AuthFrame';
import SignInForm from '../../components/auth/SignInForm';
import { useSignInDraft } from '../../components/auth/signInDraft';
import { Button } from '../../components/controls';
import { useSettings } from '../../store/settings';
import type { ScreenProps } from '../../types/navigation';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  const resets = useSignInDraft(draft => draft.resets);
  const serverUrl =
    useSettings(settings => settings.serverUrl) ?? DEFAULT_SERVER_URL;

  const chooseServer = (): void => navigation.navigate('ServerAddress');
  const onceConnected = (action: () => void): (() => void) =>
    serverUrl ? action : chooseServer;

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <AuthFrame
        centred
        heading={t('signIn.heading')}
        subtitle={t('signIn.subtitle')}
      >
        <SignInForm
          key={resets}
          onceConnected={onceConnected}
          onForgot={() => navigation.navigate('PasswordReset')}
        />
        <Button
          variant="outline"
          label={t('signIn.signUp')}
          onPress={onceConnected(() => navigation.navigate('SignUp'))}
        />
        {CAN_CHANGE_SERVER && (
          <Button
            variant="link"
            icon="server"
            label={
              serverUrl
                ? t('signIn.server', {
                    address: serverUrl.replace('https://', ''),
                  })
                : t('signIn.noServer')
            }
            onPress={chooseServer}
          />
        )}
      </AuthFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
