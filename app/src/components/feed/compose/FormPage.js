import { ScrollView, View, useWindowDimensions } from 'react-native';
import { t } from '../../../i18n';
import { themed } from '../../../theme/themed';
import { space } from '../../../theme/tokens';
import Text from '../../common/Text';
import Page from '../../ui/Page';

const PANE_WIDTH = 390;
const ROOMY_WINDOW = 1150;

/** Whether the preview stands beside the form. */
export const useHasPane = () => useWindowDimensions().width >= ROOMY_WINDOW;

/** A form's page, with the `preview` at a phone's width beside it where there is room. */
function FormPage({ preview, children }) {
    const styles = useStyles();
    const hasPane = useHasPane();
    return (
        <View style={styles.sides}>
            <Page>{children}</Page>
            {hasPane && preview && (
                <ScrollView
                    role="region"
                    aria-label={t('Preview')}
                    tabIndex={0}
                    style={styles.pane}
                    contentContainerStyle={styles.phone}
                >
                    <Text variant="subtitle" role="heading" aria-level={2}>
                        {t('Preview')}
                    </Text>
                    {preview}
                </ScrollView>
            )}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    sides: { flex: 1, flexDirection: 'row' },
    pane: {
        width: PANE_WIDTH,
        flexGrow: 0,
        flexShrink: 0,
        borderStartWidth: 1,
        borderStartColor: colors.border,
    },
    phone: { padding: space.lg, gap: space.md },
}));

export default FormPage;
