import { Appearance } from 'react-native';

/** Has the system's own controls, such as pickers and the keyboard, follow a choice of `light`, `dark` or `device`. */
export const matchSystemLook = (choice) =>
    Appearance.setColorScheme(choice === 'device' ? 'unspecified' : choice);
