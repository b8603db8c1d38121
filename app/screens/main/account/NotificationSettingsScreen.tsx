import { alertKind, mailSetting } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailStatus } from '../../../api/alertMail';
import MailNotice from '../../../components/alerts/MailNotice';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import SettingSwitch from '../../../components/alerts/SettingSwitch';
import { Notice, Screen, Section, Text } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { user, business, membership } = useMe();
  const mail = useMailStatus();
  // Only people who could get a kind see its switch.
  const kinds = alertKind.options.filter(
    kind =>
      (kind !== 'membership' || membership) &&
      (kind !== 'moderation' || business),
  );

  return (
    <Screen>
      <PermissionBanner />
      <MailNotice />
      <Section title={t('settings.banners')}>
        {kinds.map(kind => (
          <SettingSwitch key={kind} kind={kind} setting={kind} />
        ))}
      </Section>
      {!!mail && mail !== 'off' && (
        <Section title={t('settings.mail')}>
          {kinds
            .filter(kind => kind !== 'news')
            .map(kind => (
              <SettingSwitch
                key={kind}
                kind={kind}
                setting={mailSetting(kind)}
                label={t('settings.mailSwitch', {
                  kind: t(`settings.${kind}`),
                })}
              />
            ))}
          {mail === 'unconfirmed' && (
            <Notice tone="warning" message={t('delivery.unconfirmed')} />
          )}
          {mail === 'on' && (
            <Text variant="caption" tone="muted">
              {t('settings.mailAbout', { email: user.email })}
            </Text>
          )}
        </Section>
      )}
      <Text variant="caption" tone="muted">
        {t('settings.about')}
      </Text>
    </Screen>
  );
}
