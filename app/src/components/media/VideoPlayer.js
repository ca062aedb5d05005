import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import VideoView from '../../platform/VideoView';
import { linkTo } from '../../services/files.service';
import { space } from '../../theme/tokens';
import Spinner from '../common/Spinner';
import Text from '../common/Text';

/** Plays a stored video. Its link is fetched on play, and once more on an error, in case it expired. */
function VideoPlayer({ fileId }) {
    const [failures, setFailures] = useState(0);
    const [{ url, fault }, setLink] = useState({});
    const isUnplayable = failures > 1;
    useEffect(() => {
        if (!isUnplayable) linkTo(fileId).then(setLink, ({ message }) => setLink({ fault: message }));
    }, [fileId, failures, isUnplayable]);
    if (fault || isUnplayable)
        return (
            <Text color="onFill" center role="alert" style={styles.fault}>
                {fault ?? t('This device cannot play this video.')}
            </Text>
        );
    return url ? (
        <VideoView key={url} uri={url} onError={() => setFailures((count) => count + 1)} />
    ) : (
        <Spinner />
    );
}

const styles = StyleSheet.create({ fault: { padding: space.xl } });

export default VideoPlayer;
