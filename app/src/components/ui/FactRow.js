import { StyleSheet } from 'react-native';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** A label and its value. */
const FactRow = ({ label, value }) => (
    <Stack row>
        <Text color="secondary">{label}</Text>
        <Text variant="strong" selectable end style={styles.value}>
            {value}
        </Text>
    </Stack>
);

const styles = StyleSheet.create({ value: { flex: 1 } });

export default FactRow;
