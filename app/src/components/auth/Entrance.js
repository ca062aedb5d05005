import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import LanguageChoice from '../ui/LanguageChoice';
import Logo from '../ui/Logo';
import Page from '../ui/Page';

/** The frame of the screens before sign-in: a centred column under the logo. */
function Entrance({ title, hint, children }) {
    const styles = useStyles();
    return (
        <SafeAreaView style={styles.screen}>
            <KeyboardAvoidingView behavior="padding" style={styles.screen}>
                <Page style={styles.column}>
                    <Stack center gap="sm" style={styles.heading}>
                        <Logo size={72} />
                        <Text variant="display" role="heading" aria-level={1} center>
                            {title}
                        </Text>
                        <Text color="secondary" center>
                            {hint}
                        </Text>
                    </Stack>
                    {children}
                    <LanguageChoice />
                </Page>
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const useStyles = themed(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    column: { flexGrow: 1, justifyContent: 'center', maxWidth: sizes.narrowColumn },
    heading: { marginBottom: space.sm },
}));

export default Entrance;
