import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** Plays a video as soon as it is mounted, with the system's controls. */
const VideoView = ({ uri, onError }) => (
    <Video
        source={{ uri }}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        onError={onError}
        style={StyleSheet.absoluteFill}
    />
);

export default VideoView;
