import { View, useWindowDimensions } from 'react-native';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { useSession } from '../hooks/useSession';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { t } from '../i18n';
import { themed } from '../theme/themed';
import { radius, sizes, space } from '../theme/tokens';
import { tabsFor } from './routeTable';

const LETTER_WIDTH = 6.4;

const widthNeededBy = (tabs) =>
    tabs.reduce((sum, { tab }) => sum + Math.max(sizes.touch, tab.title().length * LETTER_WIDTH), 0);

function TabItem({ tab: { title, icon, subjects }, isCurrent, inRail, isNamed, onPress }) {
    const styles = useStyles();
    const count = useUnreadCount(subjects ?? []);
    const color = isCurrent ? 'primary' : 'onTint';
    return (
        <Touchable
            role="tab"
            label={count > 0 ? t('{title}, {count, number} new', { title: title(), count }) : title()}
            aria-selected={isCurrent}
            onPress={onPress}
            style={inRail ? [styles.railTab, isCurrent && styles.current] : styles.barTab}
        >
            <View style={[styles.icon, !inRail && styles.pill, isCurrent && styles.current]}>
                <Icon name={icon} size={18} color={color} />
            </View>
            {isNamed && (
                <Text
                    variant={inRail ? 'subtitle' : 'caption'}
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                    style={inRail && styles.railTitle}
                >
                    {title()}
                </Text>
            )}
            <CountBadge count={count} style={!inRail && styles.count} />
        </Touchable>
    );
}

/** The person's tabs, for the bottom bar or the side rail. Where their names do not fit, only the current one shows its own. */
function TabButtons({ current, inRail, onOpen, style }) {
    const tabs = tabsFor(useSession());
    const hasRoom = widthNeededBy(tabs) <= useWindowDimensions().width;
    return (
        <View role="tablist" style={style}>
            {tabs.map(({ name, tab }) => (
                <TabItem
                    key={name}
                    tab={tab}
                    inRail={inRail}
                    isCurrent={name === current}
                    isNamed={inRail || hasRoom || name === current}
                    onPress={() => onOpen(name)}
                />
            ))}
        </View>
    );
}

const useStyles = themed(({ tones }) => ({
    barTab: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: sizes.touch,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 6,
    },
    railTab: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: radius.button,
    },
    railTitle: { flex: 1 },
    icon: { width: 24, alignItems: 'center', justifyContent: 'center' },
    pill: { width: sizes.touch, height: 30, borderRadius: radius.round },
    current: { backgroundColor: tones.primary.tint },
    count: { position: 'absolute', top: 2, start: '50%', marginStart: 7 },
}));

export default TabButtons;
