import { View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import PdfPane from '../documents/PdfPane';
import BlankSlate from '../ui/BlankSlate';

const UNSENT = ['ready', 'held', 'conflict', 'unmatched'];

/** Beside the table: the current file's card, and its page. One that was sent opens only when asked to, since its owner sees each access. */
function EntryPane({ entry, above, children }) {
    const styles = useStyles();
    return (
        <View style={styles.pane}>
            {above}
            {entry ? children : <BlankSlate icon="file-pdf" title={t('Choose a file to see it here')} />}
            {entry?.fileId && UNSENT.includes(entry.state) && (
                <View style={styles.page}>
                    <PdfPane fileId={entry.fileId} startPage={entry.heldPage} />
                </View>
            )}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    pane: { width: '42%', maxWidth: 640, gap: space.md, paddingVertical: space.lg, paddingEnd: space.lg },
    page: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
}));

export default EntryPane;
