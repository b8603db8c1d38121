import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useMailStatus } from '../../api/alertMail';
import { Text } from '../controls';

/** How alerts reach this person. It speaks of mail only when the server will send it. */
export default function DeliveryNote(): ReactElement {
  const { t } = useTranslation('alerts');
  const status = useMailStatus();

  return (
    <Text variant="caption" tone="muted">
      {t(Platform.OS === 'web' ? 'delivery.browser' : 'delivery.phone')}
      {(status === 'on' || status === 'unconfirmed') &&
        ` ${t(`delivery.${status}`)}`}
    </Text>
  );
}
