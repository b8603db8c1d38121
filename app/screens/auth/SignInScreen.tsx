import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signIn } from '../../api/auth';
import { CAN_CHANGE_SERVER, DEFAULT_SERVER_URL } from '../../api/defaultServer';
import AuthFrame from '../../components/auth/AuthFrame';
import { FIELD_KINDS } from '../../components/auth/fieldKinds';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  useSubmit,
} from '../../components/controls';
import { sentence } from '../../locales';
import { useSession } from '../../store/session';
import { useSettings } from '../../store/settings';
import type { ScreenProps } from '../../types/navigation';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  const ended = useSession(state => state.ended);
  const serverUrl =
    useSettings(settings => settings.serverUrl) ?? DEFAULT_SERVER_URL;
  const form = useForm({
    resolver: zodResolver(signInInput),
    defaultValues: { email: ended?.email ?? '', password: '' },
  });
  const { submit, busy, failure } = useSubmit(form, signIn);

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
        {ended && <Notice tone="warning" message={sentence(ended.message)} />}
        <FormTextField
          {...FIELD_KINDS.email}
          control={form.control}
          name="email"
          label={t('email')}
          shape="pill"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <View>
          <FormTextField
            {...FIELD_KINDS.currentPassword}
            control={form.control}
            name="password"
            label={t('password')}
            shape="pill"
            returnKeyType="go"
            onSubmitEditing={onceConnected(submit)}
          />
          <Button
            variant="link"
            label={t('signIn.forgot')}
            style={styles.forgot}
            onPress={onceConnected(() => navigation.navigate('PasswordReset'))}
          />
        </View>
        <ErrorNotice {...failure} />
        <Button
          label={t('signIn.submit')}
          busy={busy}
          onPress={onceConnected(submit)}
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
  forgot: { alignSelf: 'flex-end', marginBottom: -8 },
});
