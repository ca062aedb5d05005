import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
// The routes load the services, which a start with no screen needs too.
import './src/navigation/routes';
import { wakeHeadlessFor } from './src/platform/background';
import { handleBackgroundEvents } from './src/platform/notifications';
import { catchUpHeadless } from './src/store/catchUp';

AppRegistry.registerComponent(name, () => App);
handleBackgroundEvents();
wakeHeadlessFor(catchUpHeadless);
