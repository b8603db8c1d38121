import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { name } from '../app.json';
import { wasReplaced, keepToOneTab } from './oneTab';
import OtherTabNotice from './OtherTabNotice';

// Hides inactive tabs, so that the Tab key cannot focus their controls.
enableScreens();

const replaced = wasReplaced();
if (!replaced) keepToOneTab();

AppRegistry.registerComponent(name, () => (replaced ? OtherTabNotice : App));
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
