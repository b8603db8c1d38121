import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RootHeader from '../components/header/RootHeader';
import BottomBar from '../components/tabs/BottomBar';
import AccountScreen from '../screens/main/account/AccountScreen';
import EditorHomeScreen from '../screens/main/editor/EditorHomeScreen';
import BusinessHomeScreen from '../screens/main/home/BusinessHomeScreen';
import ResidentHomeScreen from '../screens/main/home/ResidentHomeScreen';
import JobListScreen from '../screens/main/jobs/JobListScreen';
import MapScreen from '../screens/main/map/MapScreen';
import NewsFeedScreen from '../screens/main/news/NewsFeedScreen';
import SearchScreen from '../screens/search/SearchScreen';
import { useRole, type Role } from '../store/session';
import type { TabParams } from '../types/navigation';

type TabSet = Partial<Record<keyof TabParams, ComponentType>>;

const BUSINESS: TabSet = {
  HomeTab: BusinessHomeScreen,
  JobsTab: JobListScreen,
  MapTab: MapScreen,
  AccountTab: AccountScreen,
};
const RESIDENT: TabSet = {
  HomeTab: ResidentHomeScreen,
  SearchTab: SearchScreen,
  MapTab: MapScreen,
  NewsTab: NewsFeedScreen,
  AccountTab: AccountScreen,
};
const TABS: Record<Role, TabSet> = {
  owner: BUSINESS,
  inspector: BUSINESS,
  resident: RESIDENT,
  editor: { ...RESIDENT, HomeTab: EditorHomeScreen },
};

const Tab = createBottomTabNavigator<TabParams>();

export default function Tabs(): ReactElement {
  const { t } = useTranslation('navigation');
  const tabs = Object.entries(TABS[useRole()]) as [
    keyof TabParams,
    ComponentType,
  ][];
  return (
    <Tab.Navigator
      detachInactiveScreens
      tabBar={props => <BottomBar {...props} />}
      screenOptions={{ header: () => <RootHeader /> }}
    >
      {tabs.map(([name, screen]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
