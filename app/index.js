import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { listenForNotificationTaps } from './device/notifications';

listenForNotificationTaps();
AppRegistry.registerComponent(name, () => App);
