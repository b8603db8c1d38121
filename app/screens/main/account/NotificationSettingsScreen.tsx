import { alertKind } from '@pestwatch/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import SettingSwitch from '../../../components/alerts/SettingSwitch';
import { Screen, Section, Text } from '../../../components/controls';
import { useMe } from '../../../store/session';

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { business, membership } = useMe();
  // Only people who could get a kind see its switch.
  const kinds = alertKind.options.filter(
    kind =>
      (kind !== 'membership' || membership) &&
      (kind !== 'moderation' || business),
  );

  return (
    <Screen>
      <PermissionBanner />
      <Section title={t('settings.banners')}>
        {kinds.map(kind => (
          <SettingSwitch key={kind} kind={kind} setting={kind} />
        ))}
      </Section>
      <Text variant="caption" tone="muted">
        {t('settings.about')}
      </Text>
    </Screen>
  );
}
