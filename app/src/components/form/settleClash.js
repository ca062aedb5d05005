import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';

function plainly(value) {
    if (typeof value === 'boolean') return value ? t('On') : t('Off');
    return value || t('None');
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
        <Side whose={t('Theirs, saved')} edge="warning">
            {show(theirs)}
        </Side>
        <Side whose={t('Yours')} edge="primary">
            {show(mine)}
        </Side>
    </Stack>
);

/** Shows both sides of each `{ label, show?, mine, theirs }`. Resolves to `mine`, `theirs`, or nothing to go on editing. */
export const settleClash = (clashes) =>
    ask(t('Someone else changed this too'), (answer) => (
        <>
            {clashes.map((clash) => (
                <Clash key={clash.label} {...clash} />
            ))}
            <Text color="secondary">{t('Your other changes are saved either way.')}</Text>
            <Stack gap="sm">
                <ActionButton title={t('Use mine')} onPress={() => answer('mine')} />
                <ActionButton title={t('Keep theirs')} kind="tinted" onPress={() => answer('theirs')} />
                <ActionButton
                    title={t('Keep editing')}
                    kind="tinted"
                    tone="neutral"
                    onPress={() => answer()}
                />
            </Stack>
        </>
    ));
