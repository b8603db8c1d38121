import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { roleOf, useMe } from '../../store/session';
import { radius, space, useTheme } from '../../theme';
import { Avatar, Icon, StatusPill, Text, Touchable } from '../controls';

export default function ProfileCard({
  onEdit,
}: {
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const me = useMe();
  const role = t(`role.${roleOf(me)}`);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('editProfile')}
        onPress={onEdit}
        style={styles.portrait}
      >
        <Avatar name={me.user.name} size={80} />
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.primary, borderColor: colors.page },
          ]}
        >
          <Icon name="pen" size={11} color={colors.onPrimary} />
        </View>
      </Touchable>
      <Text role="heading" variant="heading" center style={styles.line}>
        {me.user.name}
      </Text>
      <Text variant="caption" tone="muted" center style={styles.line}>
        {me.user.email}
      </Text>
      <View style={styles.role}>
        <StatusPill
          tone="accent"
          label={
            me.business
              ? t('roleAt', { role, business: me.business.name })
              : role
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  portrait: { padding: space.inner, borderRadius: radius.block },
  badge: {
    position: 'absolute',
    right: 4,
    bottom: 6,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { alignSelf: 'stretch' },
  role: { marginTop: space.inner, maxWidth: '100%' },
});
