import {
  notificationSettings,
  type NotificationSettings,
} from '@pestwatch/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveProfile } from '../../../api/account';
import PermissionBanner from '../../../components/alerts/PermissionBanner';
import {
  ErrorNotice,
  Screen,
  Section,
  StatRow,
  Switch,
  Text,
} from '../../../components/controls';
import { useMe } from '../../../store/session';

const ICONS = {
  infestation: 'bug',
  request: 'calendar-check',
  news: 'newspaper',
};

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const saved = useMe().user.notificationSettings;
  const save = useMutation({
    mutationFn: (settings: NotificationSettings) =>
      saveProfile({ notificationSettings: settings }),
    // Quick taps are sent one after another, so the last one wins.
    scope: { id: 'notificationSettings' },
  });
  const shown = save.isPending ? save.variables : saved;

  return (
    <Screen>
      <PermissionBanner />
      <Section title={t('notifications.title')}>
        {notificationSettings.keyof().options.map(kind => (
          <StatRow
            key={kind}
            leadingIcon={ICONS[kind]}
            value={t(`notifications.${kind}`)}
            tone={shown[kind] ? 'accent' : 'muted'}
            control={
              <Switch
                label={t(`notifications.${kind}`)}
                value={shown[kind]}
                onChange={on => save.mutate({ ...shown, [kind]: on })}
              />
            }
          />
        ))}
      </Section>
      {save.isError && (
        <ErrorNotice
          error={save.error}
          onRetry={() => save.mutate(save.variables)}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('notifications.about')}
      </Text>
    </Screen>
  );
}
