import { t } from '../i18n';

const VideoView = ({ uri, onError }) => (
    <video src={uri} aria-label={t('Video')} controls autoPlay playsInline onError={onError} style={style} />
);

const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

export default VideoView;
