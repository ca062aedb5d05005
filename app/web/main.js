import './zodSetup';
import './page.css';
import { AppRegistry } from 'react-native';
import App from '../src/App';

AppRegistry.registerComponent('HRHub', () => App);
AppRegistry.runApplication('HRHub', { rootTag: document.getElementById('root') });
