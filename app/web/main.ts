import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { name } from '../app.json';

// Takes the tabs that are not in front out of the page, and so out of the keyboard's reach.
enableScreens();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
