export * from 'react-native-web';

// react-native-modal imports this, and react-native-web no longer has it.
export const InteractionManager = { createInteractionHandle: () => 0, clearInteractionHandle: () => {} };
