import { format } from 'node:util';
import { killApp } from './phone';

// The server's replies arrive when they do, outside any act().
global.IS_REACT_ACT_ENVIRONMENT = false;

// These two run for real here, on fake native modules.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

require('react-native-gesture-handler/jestSetup');
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-vision-camera', () => require('./camera'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));

const complaints = [];
for (const level of ['error', 'warn']) global.console[level] = (...args) => complaints.push(format(...args));

afterEach(() => {
    killApp();
    // react-native-modal still uses InteractionManager.
    expect(
        complaints.splice(0).filter((text) => !text.startsWith('InteractionManager has been deprecated')),
    ).toEqual([]);
});
