import { useNavigation } from '@react-navigation/native';
import { sizeLabel } from '../../utils/sizes';
import MenuRow from '../ui/MenuRow';

function AttachmentRows({ files }) {
    const navigation = useNavigation();
    return files.map(({ fileId, name, mime, size }) => (
        <MenuRow
            key={fileId}
            icon={mime.startsWith('image/') ? 'image' : 'file-alt'}
            title={name}
            hint={sizeLabel(size)}
            onPress={() => navigation.navigate('File', { fileId, title: name })}
        />
    ));
}

export default AttachmentRows;
