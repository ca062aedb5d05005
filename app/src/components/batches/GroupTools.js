import { useNavigation } from '@react-navigation/native';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import AmountNotes from '../payslips/AmountNotes';
import Strip from '../ui/Strip';
import { useBatchKind } from './useBatchKind';
import { t } from '../../i18n';

const button = (title, onPress) => <ActionButton small kind="tinted" title={title} onPress={onPress} />;

/** What HR should know of the matched files before they go. */
function ReadyNotes({ batch, amounts }) {
    const { uncheckedCount, deactivatedCount } = batch;
    return (
        <>
            {useBatchKind().isMonthly && <AmountNotes batch={batch} amounts={amounts} />}
            {uncheckedCount > 0 && (
                <Strip
                    tone="warning"
                    icon="eye-slash"
                    text={t(
                        '{count, plural, one {# file is} other {# files are}} not checked: locked, or with no text that says whose it is.',
                        { count: uncheckedCount },
                    )}
                />
            )}
            {deactivatedCount > 0 && (
                <Strip
                    tone="warning"
                    icon="user-slash"
                    text={t(
                        '{count, plural, one {# file is} other {# files are}} for someone who has left and cannot open it. You can download it for them from their file.',
                        { count: deactivatedCount },
                    )}
                />
            )}
        </>
    );
}

/** The notes above one group of a batch's files, and what can be decided for all of them. */
function GroupTools({ batch, group, entries, actions, amounts }) {
    const navigation = useNavigation();
    const { screens } = useBatchKind();
    if (group === 'saved') return <ReadyNotes batch={batch} amounts={amounts} />;
    if (group === 'amounts') {
        return (
            <Strip
                tone="warning"
                icon="coins"
                text={t('These amounts from the table wait for you. The payslips do not.')}
                action={entries.length > 1 && button(t('Use the table’s'), amounts.acceptTable)}
            />
        );
    }
    if (group === 'conflicts' && entries.length > 1) {
        return (
            <Stack row wrap gap="sm">
                {button(t('Replace all'), actions.replaceAll)}
                {button(t('Keep both for all'), actions.keepAll)}
            </Stack>
        );
    }
    const canAssign =
        ['held', 'unmatched'].includes(group) &&
        entries.filter(({ suggestedEmployeeId }) => suggestedEmployeeId).length > 1;
    if (group !== 'held' && !canAssign) return null;
    return (
        <Stack row wrap gap="sm">
            {group === 'held' && (
                <ActionButton
                    small
                    icon="eye"
                    title={t('Go through the held pages')}
                    onPress={() => navigation.navigate(screens.held, { id: batch.id })}
                />
            )}
            {canAssign && button(t('Assign all by their text'), () => actions.acceptAllOwners(group))}
        </Stack>
    );
}

export default GroupTools;
