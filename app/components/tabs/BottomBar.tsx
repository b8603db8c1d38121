import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../store/session';
import { useTheme } from '../../theme';
import type { TabParams } from '../../types/navigation';
import { Avatar, Icon } from '../controls';
import BarItem from './BarItem';

const ICONS = {
  HomeTab: 'house',
  JobsTab: 'clipboard-list',
  MapTab: 'map-location-dot',
  SearchTab: 'magnifying-glass',
  NewsTab: 'newspaper',
};
const CENTRE = 2;

export default function BottomBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const { user, business } = useMe();

  const items = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    const active = index === state.index;
    function open(): void {
      // A list that listens scrolls to its top when its own tab is pressed again.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!active) navigation.navigate(name, route.params);
    }
    return (
      <BarItem
        key={route.key}
        label={t(`tabs.${name}`)}
        active={active}
        onPress={open}
      >
        {name === 'AccountTab' ? (
          <Avatar
            name={user.name}
            size={24}
            color={active ? colors.accent : colors.text}
          />
        ) : (
          <Icon
            name={ICONS[name]}
            size={20}
            tone={active ? 'accent' : 'text'}
          />
        )}
      </BarItem>
    );
  });
  if (business) {
    items.splice(
      CENTRE,
      0,
      <BarItem
        key="new"
        label={t('newReport')}
        active={false}
        onPress={() => navigation.navigate('ReportForm')}
      >
        <Icon name="square-plus" size={26} tone="accent" />
      </BarItem>,
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.page,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {items}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    boxShadow: '0 -3px 10px rgba(0, 0, 0, 0.06)',
  },
});
