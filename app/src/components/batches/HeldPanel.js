import { periodLabel } from '../payslips/titles';
import { useIsWide } from '../../hooks/useIsWide';
import { useKeys } from '../../platform/useKeys';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import { offer } from '../ui/dialogs';
import IconTile from '../ui/IconTile';
import Strip from '../ui/Strip';
import { WHEN_IT_GOES, recipientOf, slotTitle } from './looks';
import { t } from '../../i18n';

function Recipient({ person, what, size }) {
    return (
        <Stack row>
            {person ? (
                <Avatar person={person} size={size} />
            ) : (
                <IconTile round icon="question" tone="warning" size={size} />
            )}
            <Stack fill gap="none" aria-live="polite">
                <Text variant="title">
                    {person ? t('Is this for {name}?', { name: person.fullName }) : t('Whose is this?')}
                </Text>
                <Text color="secondary">
                    {person ? `${t('No. {number}', { number: person.employeeNumber })} · ${what}` : what}
                </Text>
            </Stack>
        </Stack>
    );
}

/**
 * Beside a held page: whom it would go to, why it waits, and the answers. `decide(action)` runs one of the entry
 * actions on it. Yes and no wait until the page `isShown`, so that a quick hand never decides on one unseen.
 */
function HeldPanel({ batch, entry, isShown, waitingCount, actions, decide, onNext }) {
    const isWide = useIsWide();
    const person = recipientOf(entry);
    const yes = isShown && person ? () => decide(actions.sayYes) : undefined;
    const no = isShown ? () => decide(actions.sayNo) : undefined;
    const printed = person && entry.printedPeriod && periodLabel(entry.printedPeriod);
    const printsAnother = Boolean(printed) && (!entry.year || printed !== periodLabel(entry));
    const asPrinted = yes && printsAnother ? () => decide(actions.sayYesAsPrinted) : undefined;
    const another = () => decide(actions.assignToAnother);
    const hasKeys = useKeys({ y: yes, m: asPrinted, n: no, s: another, arrowright: onNext }) && isWide;

    const { cause, title, count = 0 } = batch.causes.find((one) => one.cause === entry.cause) ?? {};
    const forGroup = [
        {
            title: t('Release all {count, number}', { count }),
            icon: 'check-double',
            run: () => actions.releaseAll(cause),
        },
        {
            title: t('Discard all {count, number}', { count }),
            icon: 'trash-alt',
            tone: 'error',
            run: () => actions.discardAll(cause),
        },
    ];
    const answer = (label, key, onPress, look) => (
        <Stack style={!isWide && { flexGrow: 1 }}>
            <ActionButton
                small={!isWide}
                kind="tinted"
                label={label}
                title={hasKeys ? `${label}  (${key})` : label}
                disabled={!onPress}
                onPress={onPress}
                {...look}
            />
        </Stack>
    );
    const showMore = () =>
        offer(count > 1 ? title : entry.name, [
            { title: t('It is someone else’s'), icon: 'user-edit', run: another },
            ...(count > 1 ? forGroup : []),
        ]);
    return (
        <>
            <Text variant="caption" color="secondary">
                {entry.name} ·{' '}
                {t('{count, plural, one {# file held} other {# files held}}', { count: waitingCount })}
            </Text>
            <Recipient person={person} what={slotTitle(batch, entry)} size={isWide ? 56 : 40} />
            <Strip tone="warning" text={entry.reason} />
            {printsAnother && (
                <Stack>
                    {answer(t('Yes, as {month}', { month: printed }), 'M', asPrinted, { tone: 'success' })}
                </Stack>
            )}
            <Stack row={!isWide} wrap={!isWide} gap="sm">
                {person && answer(t('Yes'), 'Y', yes, { kind: 'filled', tone: 'success' })}
                {answer(isWide ? t('No, discard it') : t('Discard'), 'N', no, { tone: 'error' })}
                {isWide && answer(person ? t('It is someone else’s') : t('Choose whose it is'), 'S', another)}
                {answer(t('Next'), '→', onNext, { tone: 'neutral' })}
                {!isWide && <RoundButton icon="ellipsis-h" label={t('More answers')} onPress={showMore} />}
            </Stack>
            {person && (
                <Text variant="caption" color="secondary">
                    {WHEN_IT_GOES[batch.state]} {t('The audit log records who said yes.')}
                </Text>
            )}
            {isWide && count > 1 && (
                <Card>
                    <Text variant="strong">{title}</Text>
                    <Text color="label">
                        {t('{count, plural, one {# file is} other {# files are}} held for this.', { count })}
                    </Text>
                    <Stack row wrap gap="sm">
                        {forGroup.map(({ title: label, tone, run }) => (
                            <ActionButton
                                key={label}
                                small
                                kind="tinted"
                                tone={tone}
                                title={label}
                                onPress={run}
                            />
                        ))}
                    </Stack>
                </Card>
            )}
        </>
    );
}

export default HeldPanel;
