import { t, worded } from '../../i18n';
import BlankSlate from './BlankSlate';

const LOOKS = worded(() => ({
    0: { icon: 'wifi', tone: 'neutral', title: t('This needs a connection') },
    404: { icon: 'eye-slash', tone: 'neutral', title: t('No longer available'), action: null },
}));

/** Why something did not load, and a way to try again. */
const Failure = ({ error, onRetry }) => (
    <BlankSlate
        icon="exclamation-triangle"
        tone="error"
        title={t('That did not load')}
        hint={error.message}
        action={onRetry && { title: t('Try again'), onPress: onRetry }}
        {...LOOKS[error.status]}
    />
);

export default Failure;
