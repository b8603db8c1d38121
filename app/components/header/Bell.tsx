import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/alerts';
import { fonts, radius, useTheme } from '../../theme';
import { Icon, IconButton, Text } from '../controls';

const MOST_SHOWN = 99;

export default function Bell(): ReactElement {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={<Icon name="bell" outlined size={20} />}
        label={count ? t('bellUnread', { count }) : t('bell')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.dangerFill }]}
        >
          <Text
            variant="caption"
            center
            maxFontSizeMultiplier={1}
            style={[styles.count, { color: colors.onPrimary }]}
          >
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    left: 24,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  count: { fontFamily: fonts.semiBold },
});
