import { StyleSheet } from 'react-native';
import { payslipTitle } from '../payslips/titles';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import { ENTRY_LOOKS } from './looks';
import { t } from '../../i18n';
import { useIsWide } from '../../hooks/useIsWide';
import { factsLabel } from '../../i18n/formats';

/** `[title, action, tone]` for each thing that HR can decide about an entry. */
function choicesFor({ state, year, employeeName, suggestedName }, actions) {
    if (state === 'conflict')
        return [
            [t('Replace'), actions.replace],
            [t('Keep both'), actions.keepBoth],
            year && [t('Another month'), actions.changeMonth, 'neutral'],
        ].filter(Boolean);
    return [
        suggestedName && [t('Assign to {name}', { name: suggestedName }), actions.assignAsSuggested],
        suggestedName
            ? [t('Someone else'), actions.assignToAnother, 'neutral']
            : [t('Assign'), actions.assignToAnother],
        employeeName && [
            t('Send to {name} anyway', { name: employeeName }),
            actions.assignAsNamed,
            'warning',
        ],
    ].filter(Boolean);
}

/** A file that waits for HR: why, a preview, and what can be decided. */
function WaitingCard({ entry, actions }) {
    const isWide = useIsWide();
    const { name, state, reason, fileId, employeeName, year } = entry;
    const { icon, tone } = ENTRY_LOOKS[state];
    const place = factsLabel([employeeName, year && payslipTitle(entry)]);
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
                        {place || t('Not saved')}
                    </Text>
                </Stack>
                {fileId && (
                    <RoundButton
                        bare
                        icon="trash-alt"
                        color="error"
                        label={t('Discard')}
                        onPress={() => actions.discard(entry)}
                    />
                )}
            </Stack>
            <Text color="label">{reason}</Text>
            {fileId && (
                <Stack row wrap gap="sm">
                    {!isWide && button([t('Preview'), actions.preview, 'neutral'])}
                    {entry.rivals.length > 0 && button([t('See the other'), actions.showRival, 'neutral'])}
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
