import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { Linking, Text as Span } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { toastError } from '../../utils/toast';
import Text from './Text';

// Anything else, such as `file:`, stays text.
const OPENABLE = /^(https?|mailto):/i;

function partOf(token, index, style) {
    const address = token.isLink ? token.toHref('https') : '';
    if (!OPENABLE.test(address)) return token.toString();
    const open = () =>
        Linking.openURL(address).catch(() =>
            toastError(new Error(t('Nothing on this device opens that link.'))),
        );
    return (
        <Span key={index} role="link" onPress={open} style={style}>
            {token.toString()}
        </Span>
    );
}

/** Text whose web and e-mail addresses can be tapped. Takes Text's props. */
function LinkedText({ children, ...props }) {
    const { link } = useStyles();
    const parts = useMemo(
        () => tokenize(children).map((token, at) => partOf(token, at, link)),
        [children, link],
    );
    return (
        <Text own {...props}>
            {parts}
        </Text>
    );
}

const useStyles = themed(({ tones }) => ({
    link: { color: tones.primary.ink, textDecorationLine: 'underline' },
}));

export default LinkedText;
