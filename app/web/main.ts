import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { name } from '../app.json';
import { hasStoodDown, keepToOneTab } from './oneTab';
import OtherTabNotice from './OtherTabNotice';

// Takes the tabs that are not in front out of the page, and so out of the keyboard's reach.
enableScreens();

const stoodDown = hasStoodDown();
if (!stoodDown) keepToOneTab();

AppRegistry.registerComponent(name, () => (stoodDown ? OtherTabNotice : App));
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
