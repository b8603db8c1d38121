import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../store/session';
import { space } from '../../theme';
import { Avatar, StatusPill, Text } from '../controls';

export default function BusinessIdentity(): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { user, business, membership } = useMe();
  if (!business || !membership) return null;
  return (
    <View style={styles.row}>
      <Avatar name={business.name} url={business.logoUrl} size={48} />
      <View style={styles.words}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`home.role.${membership.role}`, { name: user.name })}
        </Text>
      </View>
      {business.plan === 'pro' && (
        <View>
          <StatusPill label={t('home.pro')} tone="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  words: { flex: 1 },
});
