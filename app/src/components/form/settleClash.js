import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';

function plainly(value) {
    if (typeof value === 'boolean') return value ? 'On' : 'Off';
    return value || 'None';
}

const Side = ({ whose, edge, children }) => (
    <Card edge={edge} role="group" aria-label={whose}>
        <Stack gap="xs">
            <Text variant="caption" color="secondary">
                {whose}
            </Text>
            <Text variant="prose" selectable>
                {children}
            </Text>
        </Stack>
    </Card>
);

const Clash = ({ label, show = plainly, mine, theirs }) => (
    <Stack gap="sm">
        <Text variant="strong" color="label">
            {label}
        </Text>
        <Side whose="Theirs, saved" edge="warning">
            {show(theirs)}
        </Side>
        <Side whose="Yours" edge="primary">
            {show(mine)}
        </Side>
    </Stack>
);

/** Shows both sides of each `{ label, show?, mine, theirs }`. Resolves to `mine`, `theirs`, or nothing to go on editing. */
export const settleClash = (clashes) =>
    ask('Someone else changed this too', (answer) => (
        <>
            {clashes.map((clash) => (
                <Clash key={clash.label} {...clash} />
            ))}
            <Text color="secondary">Your other changes are saved either way.</Text>
            <Stack gap="sm">
                <ActionButton title="Use mine" onPress={() => answer('mine')} />
                <ActionButton title="Keep theirs" kind="tinted" onPress={() => answer('theirs')} />
                <ActionButton title="Keep editing" kind="tinted" tone="neutral" onPress={() => answer()} />
            </Stack>
        </>
    ));
