import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme/tokens';
import { sizeLabel } from '../../utils/sizes';
import MenuRow from '../ui/MenuRow';

/** A PDF of an announcement. Takes MenuRow's props. */
const AttachmentRow = ({ file: { name, size }, ...props }) => (
    <MenuRow
        icon="file-pdf"
        tone="error"
        title={name}
        hint={size ? `PDF · ${sizeLabel(size)}` : 'PDF'}
        style={styles.row}
        {...props}
    />
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.sm,
        paddingRight: space.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.button,
    },
});

export default AttachmentRow;
