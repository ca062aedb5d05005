import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Lies over the whole app, open dialogs included, and Back does not close it. iOS presents one modal at a time. */
const Overlay = ({ label, children }) =>
    Platform.OS === 'ios' ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    ) : (
        <Modal
            visible
            aria-label={label}
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={() => {}}
        >
            {children}
        </Modal>
    );

export default Overlay;
