import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Picture from '../ui/Picture';
import MediaViewer from './MediaViewer';
import VideoPoster from './VideoPoster';

// The indexes in each row, by how many items there are.
const LAYOUTS = [
    [],
    [[0]],
    [[0, 1]],
    [[0], [1, 2]],
    [
        [0, 1],
        [2, 3],
    ],
];
const MOST_SHOWN = 4;

/** The grid has its shape before any picture loads, so the list never jumps. */
function shapeOf([{ width, height }, ...others]) {
    if (others.length === 0) return Math.min(2, Math.max(1, width / height || 1.5));
    return others.length === 1 ? 2 : 1.25;
}

/** A post's photos and videos. Each opens the full-screen viewer. */
function MediaGrid({ items }) {
    const styles = useStyles();
    const [opened, setOpened] = useState(null);
    if (items.length === 0) return null;

    function cell(index) {
        const { fileId, kind, thumbUrl, durationSec } = items[index];
        const more = index === MOST_SHOWN - 1 ? items.length - MOST_SHOWN : 0;
        const place = { number: index + 1, count: items.length };
        const label =
            kind === 'video'
                ? t('Play video {number} of {count}', place)
                : t('Open photo {number} of {count}', place);
        return (
            <Touchable key={fileId} label={label} onPress={() => setOpened(index)} style={styles.cell}>
                {kind === 'video' ? (
                    more === 0 && <VideoPoster durationSec={durationSec} />
                ) : (
                    <Picture fileId={fileId} url={thumbUrl} style={styles.picture} />
                )}
                {more > 0 && (
                    <View style={[StyleSheet.absoluteFill, styles.more]}>
                        <Text variant="headline" color="onFill">
                            +{more}
                        </Text>
                    </View>
                )}
            </Touchable>
        );
    }
    return (
        <View style={[styles.grid, { aspectRatio: shapeOf(items) }]}>
            {LAYOUTS[Math.min(items.length, MOST_SHOWN)].map((row) => (
                <View key={row[0]} style={styles.row}>
                    {row.map(cell)}
                </View>
            ))}
            {opened !== null && <MediaViewer items={items} first={opened} onClose={() => setOpened(null)} />}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    grid: { width: '100%', maxHeight: 440, gap: 3, borderRadius: radius.button, overflow: 'hidden' },
    row: { flex: 1, flexDirection: 'row', gap: 3 },
    cell: { flex: 1, backgroundColor: colors.border },
    picture: { flex: 1 },
    more: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));

export default MediaGrid;
