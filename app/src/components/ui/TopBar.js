import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRailWidth } from '../../hooks/useRailWidth';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { hasTabs, isMember } from '../../store/sessionSlice';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import CompanyLogo from '../company/CompanyLogo';
import Bell from '../notifications/Bell';

/** A tab's bar has the company's logo and name, and the bell; any other screen's has Back. `actions` are more round buttons. */
function TopBar({ title, actions }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const isTab = useNavigationState(({ type }) => type === 'tab');
    const session = useSession();
    const isRoot = isTab || !hasTabs(session);
    const hasRail = useRailWidth() > 0;
    const company = session.employee?.company;
    const { top } = useSafeAreaInsets();
    // A browser shows this as the page's title.
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
    return (
        <Stack row gap="sm" style={[styles.bar, { paddingTop: top + space.sm }]}>
            <View style={styles.end}>
                {isRoot && (
                    <View style={styles.slot}>
                        {!hasRail && <CompanyLogo company={company} size={36} widest={1.6} />}
                    </View>
                )}
                {!isRoot && <RoundButton icon="arrow-left" label={t('Back')} onPress={navigation.goBack} />}
            </View>
            <View style={styles.title}>
                <Text variant="title" role="heading" aria-level={1} numberOfLines={2} center>
                    {title}
                </Text>
                {isRoot && !hasRail && company && (
                    <Text variant="caption" color="secondary" numberOfLines={1} center>
                        {company.name}
                    </Text>
                )}
            </View>
            <View style={[styles.end, styles.actions]}>
                {actions}
                {isTab && isMember(session) ? <Bell /> : !actions && <View style={styles.slot} />}
            </View>
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    bar: {
        paddingBottom: space.sm,
        paddingHorizontal: space.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.card,
    },
    // Both ends grow alike, which centres the title while there is room.
    end: {
        flexGrow: 1,
        flexShrink: 0,
        flexBasis: 'auto',
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
    },
    slot: { minWidth: sizes.touch },
    actions: { justifyContent: 'flex-end', gap: space.sm },
    title: { flexShrink: 1 },
}));

export default TopBar;
