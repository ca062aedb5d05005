import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { Linking, Text as Span } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { toastError } from '../../utils/toast';
import Text from './Text';

// Anything else, such as `file:`, stays text.
const OPENABLE = /^(https?|mailto|tel):/i;

/** Words within a text that open an address. */
export function Link({ href, children }) {
    const { link } = useStyles();
    const open = () =>
        Linking.openURL(href).catch(() =>
            toastError(new Error(t('Nothing on this device opens that link.'))),
        );
    return OPENABLE.test(href) ? (
        <Span role="link" onPress={open} style={link}>
            {children}
        </Span>
    ) : (
        children
    );
}

const partOf = (token, index) =>
    token.isLink ? (
        <Link key={index} href={token.toHref('https')}>
            {token.toString()}
        </Link>
    ) : (
        token.toString()
    );

/** Words within a text, whose web and e-mail addresses can be tapped. */
export const Linked = ({ children }) => useMemo(() => tokenize(children).map(partOf), [children]);

/** The same as a text of its own. Takes Text's props. */
const LinkedText = ({ children, ...props }) => (
    <Text own {...props}>
        <Linked>{children}</Linked>
    </Text>
);

const useStyles = themed(({ tones }) => ({
    link: { color: tones.primary.ink, textDecorationLine: 'underline' },
}));

export default LinkedText;
