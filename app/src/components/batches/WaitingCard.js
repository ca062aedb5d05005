import { StyleSheet } from 'react-native';
import { payslipTitle } from '../../../../rules/payslips';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import { ENTRY_LOOKS } from './looks';

/** `[title, action, tone]` for each thing that HR can decide about an entry. */
function choicesFor({ state, year, employeeName, suggestedName }, actions) {
    if (state === 'conflict')
        return [
            ['Replace', actions.replace],
            ['Keep both', actions.keepBoth],
            year && ['Another month', actions.changeMonth, 'neutral'],
        ].filter(Boolean);
    return [
        suggestedName && [`Assign to ${suggestedName}`, actions.assignAsSuggested],
        suggestedName
            ? ['Someone else', actions.assignToAnother, 'neutral']
            : ['Assign', actions.assignToAnother],
        employeeName && [`Send to ${employeeName} anyway`, actions.assignAsNamed, 'warning'],
    ].filter(Boolean);
}

/** A file that waits for HR: why, a preview, and what can be decided. */
function WaitingCard({ entry, actions }) {
    const { name, state, reason, fileId, employeeName, year } = entry;
    const { icon, tone } = ENTRY_LOOKS[state];
    const place = [employeeName, year && payslipTitle(entry)].filter(Boolean).join(' · ');
    const button = ([title, act, buttonTone]) => (
        <ActionButton
            key={title}
            small
            kind="tinted"
            tone={buttonTone}
            title={title}
            onPress={() => act(entry)}
            style={styles.choice}
        />
    );
    return (
        <Card edge={tone} role="group" aria-label={name}>
            <Stack row>
                <IconTile icon={icon} tone={tone} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{name}</Text>
                    <Text variant="caption" color="secondary">
                        {place || 'Not saved'}
                    </Text>
                </Stack>
                {fileId && (
                    <RoundButton
                        bare
                        icon="trash-alt"
                        color="error"
                        label="Discard"
                        onPress={() => actions.discard(entry)}
                    />
                )}
            </Stack>
            <Text color="label">{reason}</Text>
            {fileId && (
                <Stack row wrap gap="sm">
                    {button(['Preview', actions.preview, 'neutral'])}
                    {entry.rivals.length > 0 && button(['See the other', actions.showRival, 'neutral'])}
                    <Stack row wrap gap="sm" style={styles.choice}>
                        {choicesFor(entry, actions).map(button)}
                    </Stack>
                </Stack>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ choice: { maxWidth: '100%' } });

export default WaitingCard;
