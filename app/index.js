import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { onBackgroundWake } from './device/backgroundWakes';
import { listenForNotificationTaps } from './device/notifications';
import { syncInBackground } from './syncInBackground';

listenForNotificationTaps();
onBackgroundWake(syncInBackground);
AppRegistry.registerComponent(name, () => App);
