import { t } from '../../i18n';
import { useAllClearMutation } from '../../services/urgent.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import { confirm } from '../ui/dialogs';
import Strip from '../ui/Strip';

/** `counts` are a roll call's, where they are known. */
function AllClearButton({ id, counts }) {
    const [giveAllClear, { isLoading }] = useAllClearMutation();
    async function onPress() {
        const count = counts ? counts.help + counts.waiting : 0;
        const question = {
            title: t('Give the all-clear?'),
            message: t(
                'The notice leaves every screen, and its audience is told. No one can answer after this.',
            ),
            details: count > 0 && (
                <Strip
                    tone="error"
                    text={t('{count, plural, one {# person is} other {# people are}} not known to be safe.', {
                        count,
                    })}
                />
            ),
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
