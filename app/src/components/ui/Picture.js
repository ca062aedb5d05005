import { Image } from 'react-native';
import { usePicture } from '../../hooks/usePicture';

function Source({ fileId, url, variant, ...props }) {
    const { uri, onError } = usePicture({ fileId, url, variant });
    return uri ? <Image source={{ uri }} onError={onError} {...props} /> : null;
}

/** A stored picture, shown once it has a link. `url` is the link that its list carried, if any. */
const Picture = (props) => <Source key={`${props.fileId} ${props.variant}`} {...props} />;

export default Picture;
