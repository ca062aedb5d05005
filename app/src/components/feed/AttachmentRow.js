import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { sizeLabel } from '../../utils/sizes';
import MenuRow from '../ui/MenuRow';

/** A PDF of an announcement. Takes MenuRow's props. */
function AttachmentRow({ file: { name, size }, ...props }) {
    const styles = useStyles();
    return (
        <MenuRow
            icon="file-pdf"
            tone="error"
            title={name}
            hint={size ? t('PDF · {size}', { size: sizeLabel(size) }) : t('PDF')}
            style={styles.row}
            {...props}
        />
    );
}

const useStyles = themed(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.sm,
        paddingEnd: space.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.button,
    },
}));

export default AttachmentRow;
