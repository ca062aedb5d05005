import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MOST_ZOOM, draggedCrop, squareOf, zoomedCrop } from '../../../../rules/photos';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';

const ZOOM_STEP = 0.25;

function placeIn(frame, size, crop) {
    const { left, top, side } = squareOf(size, crop);
    const scale = frame / side;
    return { left: -left * scale, top: -top * scale, width: size.width * scale, height: size.height * scale };
}

/** A picture that is dragged and zoomed behind a square. `setCrop` is a state setter; the server cuts the square. */
function SquareCrop({ uri, side, crop, setCrop }) {
    const styles = useStyles();
    const [size, setSize] = useState(null);
    useEffect(
        () =>
            void Image.getSize(
                uri,
                (width, height) => setSize({ width, height }),
                () => {},
            ),
        [uri],
    );
    const drag = usePanGesture({
        minDistance: 0,
        onUpdate: ({ changeX, changeY }) =>
            size && setCrop((last) => draggedCrop(size, last, changeX / side, changeY / side)),
    });
    const zoom = (by) => () => setCrop((last) => zoomedCrop(last, by));
    return (
        <Stack center>
            <GestureDetector gesture={drag}>
                <View
                    collapsable={false}
                    accessible
                    role="img"
                    aria-label={t('Photo to crop')}
                    style={[styles.frame, { width: side, height: side }]}
                >
                    {size && <Image source={{ uri }} style={[styles.picture, placeIn(side, size, crop)]} />}
                    <View style={styles.ring} />
                </View>
            </GestureDetector>
            <Stack row>
                <RoundButton
                    icon="search-minus"
                    label={t('Zoom out')}
                    disabled={crop.zoom === 1}
                    onPress={zoom(-ZOOM_STEP)}
                />
                <Text color="secondary">{t('Drag to position')}</Text>
                <RoundButton
                    icon="search-plus"
                    label={t('Zoom in')}
                    disabled={crop.zoom === MOST_ZOOM}
                    onPress={zoom(ZOOM_STEP)}
                />
            </Stack>
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    frame: {
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: colors.stage,
        cursor: 'pointer',
    },
    picture: { position: 'absolute' },
    ring: { flex: 1, borderRadius: radius.round, borderWidth: 2, borderColor: colors.onFill },
}));

export default SquareCrop;
