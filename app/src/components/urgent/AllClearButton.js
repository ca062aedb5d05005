import { t } from '../../i18n';
import { useAllClearMutation, useRollCallInfiniteQuery } from '../../services/urgent.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import { confirm } from '../ui/dialogs';
import Strip from '../ui/Strip';

/** It counts the whole roll call, whatever the board is narrowed to. */
function Unaccounted({ id }) {
    const counts = useRollCallInfiniteQuery({ id, limit: 1 }).currentData?.pages[0].counts;
    const count = counts ? counts.help + counts.waiting : 0;
    const text = t('{count, plural, one {# person is} other {# people are}} not known to be safe.', {
        count,
    });
    return count > 0 && <Strip tone="error" text={text} />;
}

function AllClearButton({ post: { id, rollCall } }) {
    const [giveAllClear, { isLoading }] = useAllClearMutation();
    async function onPress() {
        const question = {
            title: t('Give the all-clear?'),
            message: t(
                'The notice leaves every screen, and its audience is told. No one can answer after this.',
            ),
            details: rollCall && <Unaccounted id={id} />,
            action: t('Give the all-clear'),
        };
        if (await confirm(question)) await report(giveAllClear(id));
    }
    return (
        <ActionButton
            small
            kind="tinted"
            tone="success"
            icon="check-circle"
            title={t('All clear')}
            busy={isLoading}
            onPress={onPress}
        />
    );
}

export default AllClearButton;
