import { Modal } from 'react-native';

const Overlay = ({ label, children }) => <Modal aria-label={label}>{children}</Modal>;

export default Overlay;
