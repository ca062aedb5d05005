import Stack from './Stack';
import Text from './Text';

/** A control with its label above, and its error or hint below. `counter` sits opposite the label. */
const Labelled = ({ label, counter, error, hint, children, style }) => (
    <Stack gap="sm" style={style}>
        <Stack row>
            <Stack fill>
                <Text variant="strong" color="label">
                    {label}
                </Text>
            </Stack>
            {counter}
        </Stack>
        {children}
        {Boolean(error || hint) && (
            <Text variant="caption" color={error ? 'error' : 'secondary'} role={error ? 'alert' : undefined}>
                {error || hint}
            </Text>
        )}
    </Stack>
);

export default Labelled;
