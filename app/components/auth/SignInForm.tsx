import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signIn } from '../../api/auth';
import { sentence } from '../../locales';
import { useSession } from '../../store/session';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Notice,
  useSubmit,
} from '../controls';
import { FIELD_KINDS } from './fieldKinds';
import { useSignInDraft } from './signInDraft';

interface Props {
  /** Wraps an action that needs a server's address. */
  onceConnected: (action: () => void) => () => void;
  onForgot: () => void;
}

export default function SignInForm({
  onceConnected,
  onForgot,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  const ended = useSession(state => state.ended);
  const { email, resets } = useSignInDraft();
  const isReset = resets > 0;
  const form = useForm({
    resolver: zodResolver(signInInput),
    defaultValues: {
      email: isReset ? email : (ended?.email ?? ''),
      password: '',
    },
  });
  const { submit, busy, failure } = useSubmit(form, signIn);

  function forgot(): void {
    useSignInDraft.setState({ email: form.getValues('email') });
    onForgot();
  }

  return (
    <>
      {ended && !isReset && (
        <Notice tone="warning" message={sentence(ended.message)} />
      )}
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
          onPress={onceConnected(forgot)}
        />
      </View>
      <ErrorNotice {...failure} />
      <Button
        label={t('signIn.submit')}
        busy={busy}
        onPress={onceConnected(submit)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginBottom: -8 },
});
