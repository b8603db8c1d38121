import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../types/navigation';
import { ROUTES } from './routes';

const TAB_PATHS = {
  HomeTab: '',
  JobsTab: 'jobs',
  MapTab: 'map',
  SearchTab: 'search',
  NewsTab: 'news',
  AccountTab: 'account',
};
const parse = { lat: Number, lng: Number, radiusKm: Number };

/** A mail's link that was opened before signing in. The navigator starts afresh after sign-in, and then goes there. */
let mailLink: string | undefined;

function pathToOpen(path: string, canOpenAlerts: boolean): string {
  if (!canOpenAlerts) {
    if (path.startsWith(`/${ROUTES.Notifications.path}`)) mailLink = path;
    return path;
  }
  const wanted = mailLink ?? path;
  mailLink = undefined;
  return wanted;
}

/** Gives each screen an address in a browser, so that Back and reload work. */
export function linkingFor(
  names: (keyof StackParams)[],
): LinkingOptions<StackParams> {
  const screens = Object.fromEntries(
    names.map(name => [
      name,
      name === 'Tabs'
        ? { screens: TAB_PATHS }
        : { path: ROUTES[name].path, parse },
    ]),
  );
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    getStateFromPath: (path, config) =>
      getStateFromPath(pathToOpen(path, names.includes('AlertDetail')), config),
    config: { initialRouteName: names[0], screens },
  };
}
