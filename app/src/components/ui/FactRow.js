import { StyleSheet } from 'react-native';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A label and its value. */
const FactRow = ({ label, value }) => (
    <Stack row>
        <Text color="secondary">{label}</Text>
        <Text variant="strong" selectable style={styles.value}>
            {value}
        </Text>
    </Stack>
);

const styles = StyleSheet.create({ value: { flex: 1, textAlign: 'right' } });

export default FactRow;
