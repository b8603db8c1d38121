import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isServerAt } from '../../api/auth';
import { chosenServerUrl } from '../../api/client';
import { DEFAULT_SERVER_URL, REQUIRES_HTTPS } from '../../api/defaultServer';
import { readServerAddress } from '../../api/serverAddress';
import AuthFrame from '../../components/auth/AuthFrame';
import {
  Button,
  FormTextField,
  useLeaveGuard,
  useSubmit,
} from '../../components/controls';
import { useSettings } from '../../store/settings';

export default function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const changed = useSettings(settings => settings.serverUrl !== null);
  const form = useForm({ defaultValues: { address: chosenServerUrl() } });
  const leave = useLeaveGuard(form.formState.isDirty);

  function choose(serverUrl: string | null): void {
    useSettings.setState({ serverUrl });
    leave();
  }

  const { submit, busy } = useSubmit(form, async ({ address }) => {
    const reading = readServerAddress(address, REQUIRES_HTTPS);
    if ('url' in reading && (await isServerAt(reading.url)))
      return choose(reading.url);
    form.setError('address', {
      message: t(
        `server.problem.${'problem' in reading ? reading.problem : 'silent'}`,
      ),
    });
  });

  return (
    <AuthFrame heading={t('server.heading')} subtitle={t('server.subtitle')}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('server.address')}
        placeholder={t('server.example')}
        shape="pill"
        icon="server"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label={t('server.submit')} busy={busy} onPress={submit} />
      {changed && DEFAULT_SERVER_URL !== '' && (
        <Button
          variant="link"
          label={t('server.useDefault')}
          onPress={() => choose(null)}
        />
      )}
    </AuthFrame>
  );
}
