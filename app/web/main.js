import './zodSetup';
import './page.css';
import { AppRegistry } from 'react-native';
import App from '../src/App';

AppRegistry.registerComponent('HRHub', () => App);
AppRegistry.runApplication('HRHub', { rootTag: document.getElementById('root') });

// Its downloads wait for the first screen. Browsers allow one only over https or on localhost.
const REGISTER_AFTER_MS = 2000;
setTimeout(
    () => navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {}),
    REGISTER_AFTER_MS,
);
