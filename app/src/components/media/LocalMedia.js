import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { previewUri } from '../../platform/localFiles';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Touchable from '../common/Touchable';
import VideoPoster from './VideoPoster';

/** The icon stays where this device cannot show the photo, as most browsers cannot a HEIC. */
function LocalPhoto({ file }) {
    const styles = useStyles();
    const [uri, setUri] = useState();
    useEffect(() => void previewUri(file).then(setUri, () => {}), [file]);
    return (
        <View style={styles.photo}>
            <Icon name="image" size={24} color="secondary" />
            {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

/** Photos and videos that are still on the device. With `onRemove`, each has a button that removes it. */
function LocalMedia({ files, onRemove }) {
    const styles = useStyles();
    return (
        files.length > 0 && (
            <Stack row wrap gap="sm">
                {files.map((file) => (
                    <View key={file.id} style={styles.tile}>
                        {file.kind === 'video' ? (
                            <VideoPoster durationSec={file.durationSec} />
                        ) : (
                            <LocalPhoto file={file} />
                        )}
                        {onRemove && (
                            <Touchable
                                label={t('Remove {name}', { name: file.name })}
                                onPress={() => onRemove(file)}
                                style={styles.remove}
                            >
                                <View style={styles.cross}>
                                    <Icon name="times" size={12} color="onFill" />
                                </View>
                            </Touchable>
                        )}
                    </View>
                ))}
            </Stack>
        )
    );
}

const useStyles = themed(({ colors }) => ({
    tile: {
        width: 100,
        height: 100,
        borderRadius: radius.button,
        overflow: 'hidden',
        backgroundColor: colors.divider,
    },
    photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    remove: {
        position: 'absolute',
        top: 0,
        end: 0,
        width: 44,
        height: 44,
        padding: 4,
        alignItems: 'flex-end',
    },
    cross: {
        width: 24,
        height: 24,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.scrim,
    },
}));

export default LocalMedia;
