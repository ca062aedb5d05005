import { t } from '../../i18n';
import { copyText } from '../../platform/clipboard';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';

/** A secret that the server will not show again, with a button that copies it. */
function ShownOnce({ text, testID }) {
    const styles = useStyles();
    return (
        <>
            <Text variant="strong" center selectable testID={testID} style={styles.secret}>
                {text}
            </Text>
            <ActionButton
                small
                kind="tinted"
                icon="copy"
                title={t('Copy')}
                onPress={() => report(copyText(text), t('Copied'))}
            />
        </>
    );
}

const useStyles = themed(({ tones }) => ({
    secret: {
        padding: space.lg,
        lineHeight: 26,
        letterSpacing: 1,
        writingDirection: 'ltr',
        borderRadius: radius.button,
        backgroundColor: tones.neutral.tint,
    },
}));

export default ShownOnce;
