import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

const DISMISSING_MS = 50;

/** Whether iOS has a modal on its way out, during which it presents nothing else. */
export const modals = { isDismissing: false };

/** React Native's modal, which on iOS leaves a moment after it is hidden, and only then calls `onDismiss`. */
export default function Modal({ visible, onDismiss, children }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
        if (wasVisible.current && !visible && Platform.OS === 'ios') {
            modals.isDismissing = true;
            setTimeout(() => {
                modals.isDismissing = false;
                onDismiss?.();
            }, DISMISSING_MS);
        }
        wasVisible.current = visible;
    });
    return visible ? <View>{children}</View> : null;
}
