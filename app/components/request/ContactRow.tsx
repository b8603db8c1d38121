import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { StatRow, toast } from '../controls';

interface Props {
  kind: 'phone' | 'email';
  value: string;
}

/** Opens the phone's dialler or mail app. */
export default function ContactRow({ kind, value }: Props): ReactElement {
  const { t } = useTranslation('requests');
  const link =
    kind === 'phone'
      ? `tel:${value.replace(/[^\d+]/g, '')}`
      : `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <StatRow
      icon={kind === 'phone' ? 'phone' : 'envelope'}
      caption={t(`contact.${kind}`)}
      value={value}
      onPress={() =>
        Linking.openURL(link).catch(() => toast(t('contact.noApp')))
      }
    />
  );
}
