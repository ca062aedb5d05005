import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { useConsoleFiguresQuery } from '../services/console.service';
import { themed } from '../theme/themed';
import { radius, sizes, space } from '../theme/tokens';

function Tool({ menu: { title, icon }, count, isCurrent, onPress, reveal }) {
    const styles = useStyles();
    const node = useRef(null);
    useEffect(() => void (isCurrent && reveal(node.current)), [isCurrent, reveal]);
    const color = isCurrent ? 'primary' : 'onTint';
    return (
        <Touchable
            ref={node}
            role="link"
            aria-current={isCurrent ? 'page' : undefined}
            onPress={onPress}
            style={[styles.tool, isCurrent && styles.current]}
        >
            <View style={styles.icon}>
                <Icon name={icon} size={14} color={color} />
            </View>
            <Text color={color} style={styles.title}>
                {title()}
            </Text>
            <CountBadge count={count} />
        </Touchable>
    );
}

/** HR's tools in the side rail, each with the count of what waits in it. */
function RailTools({ groups, current, onOpen, reveal }) {
    const styles = useStyles();
    const { data: figures } = useConsoleFiguresQuery();
    return groups.map(({ title, screens }) => (
        <View key={title} role="group" aria-label={title}>
            <Text variant="caption" color="secondary" style={styles.heading}>
                {title}
            </Text>
            {screens.map(({ name, menu }) => (
                <Tool
                    key={name}
                    menu={menu}
                    count={figures?.[menu.figure]}
                    reveal={reveal}
                    isCurrent={name === current}
                    onPress={() => onOpen(name)}
                />
            ))}
        </View>
    ));
}

const useStyles = themed(({ tones }) => ({
    heading: {
        paddingHorizontal: space.md,
        paddingTop: space.md,
        paddingBottom: space.xs,
        fontWeight: '700',
    },
    tool: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: radius.button,
    },
    current: { backgroundColor: tones.primary.tint },
    icon: { width: 24, alignItems: 'center' },
    title: { flex: 1 },
}));

export default RailTools;
