import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '../../theme/tokens';

const Spinner = () => <ActivityIndicator aria-label="Loading" style={styles.spinner} />;

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

export default Spinner;
