import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import Stack from '../common/Stack';
import Text from '../common/Text';
import CompanyLogo from '../company/CompanyLogo';
import LanguageChoice from '../ui/LanguageChoice';
import Page from '../ui/Page';

/** The frame of the screens before sign-in: a centred column under the company's logo and name. */
function Entrance({ title, hint, children }) {
    const styles = useStyles();
    const { company } = useEntrance();
    return (
        <SafeAreaView style={styles.screen}>
            <KeyboardAvoidingView behavior="padding" style={styles.screen}>
                <Page style={styles.column}>
                    <Stack center gap="sm" style={styles.heading}>
                        <CompanyLogo company={company} size={72} />
                        {company && (
                            <Text variant="title" center>
                                {company.name}
                            </Text>
                        )}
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
