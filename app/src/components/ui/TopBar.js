import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRailWidth } from '../../hooks/useRailWidth';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { hasTabs, standingOf } from '../../store/sessionSlice';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Bell from '../notifications/Bell';
import Logo from './Logo';

/** A tab's bar has the logo and the bell; any other screen's has Back. `actions` are more round buttons. */
function TopBar({ title, actions }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const isTab = useNavigationState(({ type }) => type === 'tab');
    const session = useSession();
    const isRoot = isTab || !hasTabs(session);
    const hasRail = useRailWidth() > 0;
    const { top } = useSafeAreaInsets();
    // A browser shows this as the page's title.
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
    return (
        <Stack row gap="sm" style={[styles.bar, { paddingTop: top + space.sm }]}>
            <View style={styles.end}>
                {isRoot && <View style={styles.slot}>{!hasRail && <Logo size={36} />}</View>}
                {!isRoot && <RoundButton icon="arrow-left" label={t('Back')} onPress={navigation.goBack} />}
            </View>
            <Text variant="title" role="heading" aria-level={1} numberOfLines={2} center style={styles.title}>
                {title}
            </Text>
            <View style={[styles.end, styles.actions]}>
                {actions}
                {isTab && standingOf(session) === 'member' ? (
                    <Bell />
                ) : (
                    !actions && <View style={styles.slot} />
                )}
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
    slot: { width: sizes.touch },
    actions: { justifyContent: 'flex-end', gap: space.sm },
    title: { flexShrink: 1 },
}));

export default TopBar;
