import BlankSlate from './BlankSlate';

const LOOKS = {
    0: { icon: 'wifi', tone: 'neutral', title: 'This needs a connection' },
    404: { icon: 'eye-slash', tone: 'neutral', title: 'No longer available', action: null },
};

/** Why something did not load, and a way to try again. */
const Failure = ({ error, onRetry }) => (
    <BlankSlate
        icon="exclamation-triangle"
        tone="error"
        title="That did not load"
        hint={error.message}
        action={onRetry && { title: 'Try again', onPress: onRetry }}
        {...LOOKS[error.status]}
    />
);

export default Failure;
