import { REASONS } from '../../../../rules/reach';
import ActionButton from '../common/ActionButton';
import { remindTitle, useRemind } from './useRemind';

/** How many of a report's or one unit's `counts` are in a tally by reason, for one reason or for all. */
const countIn = (byReason, standing) =>
    byReason[standing] ?? REASONS.reduce((sum, reason) => sum + byReason[reason], 0);

export const canRemind = (reach, counts, standing) =>
    reach.isLive && countIn(counts.remindable, standing) > 0;

/** Reminds the missing people that `among` picks out of `counts`. */
function RemindButton({ reach, counts = reach, among = {}, small }) {
    const [remind, isBusy] = useRemind(reach);
    const count = countIn(counts.remindable, among.standing);
    const unreachable = countIn(counts.missing, among.standing) - count;
    return (
        <ActionButton
            small={small}
            icon="bell"
            title={remindTitle(count)}
            busy={isBusy}
            onPress={() => remind(among, count, unreachable)}
        />
    );
}

export default RemindButton;
