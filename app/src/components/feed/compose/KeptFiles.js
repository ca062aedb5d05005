import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { themed } from '../../../theme/themed';
import { radius } from '../../../theme/tokens';
import Labelled from '../../common/Labelled';
import RoundButton from '../../common/RoundButton';
import { useFormField } from '../../form/useFormField';
import Card from '../../ui/Card';
import MenuRow from '../../ui/MenuRow';
import Picture from '../../ui/Picture';

function Thumbnail({ file }) {
    const styles = useStyles();
    return (
        <View style={styles.thumbnail}>
            <Picture fileId={file.fileId} url={file.thumbUrl} style={StyleSheet.absoluteFill} />
        </View>
    );
}

function lookOf(file, index) {
    if (file.kind === 'image')
        return { title: t('Photo {number}', { number: index + 1 }), leading: <Thumbnail file={file} /> };
    return file.kind === 'video'
        ? { title: t('Video {number}', { number: index + 1 }), icon: 'video' }
        : { title: file.name, icon: 'file-pdf', tone: 'error' };
}

/** The files that a post being edited already has, each of which can be removed. */
function KeptFiles({ name }) {
    const { value: files, onChange } = useFormField(name);
    const row = (file, index) => {
        const look = lookOf(file, index);
        const remove = () => onChange(files.filter((other) => other !== file));
        return (
            <MenuRow
                key={file.fileId}
                {...look}
                trailing={
                    <RoundButton
                        bare
                        icon="times"
                        label={t('Remove {name}', { name: look.title })}
                        onPress={remove}
                    />
                }
            />
        );
    };
    return (
        files.length > 0 && (
            <Labelled label={t('Already attached')}>
                <Card flush>{files.map(row)}</Card>
            </Labelled>
        )
    );
}

const useStyles = themed(({ colors }) => ({
    thumbnail: {
        width: 42,
        height: 42,
        borderRadius: radius.icon,
        overflow: 'hidden',
        backgroundColor: colors.border,
    },
}));

export default KeptFiles;
