import { REASONS } from '../../../../rules/reach';
import { t } from '../../i18n';
import { useRecordToldMutation, useTakeBackToldMutation } from '../../services/reach.service';
import { toastSuccess } from '../../utils/toast';
import { ask, confirm } from '../ui/dialogs';
import ToldForm, { Names } from './ToldForm';

const withStanding = (readers, standings) => readers.filter(({ standing }) => standings.includes(standing));
const idsOf = (readers) => readers.map(({ id }) => id);

export const missingAmong = (readers) => idsOf(withStanding(readers, REASONS));

/** Returns a list's `actions` for its selected readers: recording that they were told in person, and taking that back. */
export function useTelling({ subjectType, subjectId: id, version } = {}) {
    const [record] = useRecordToldMutation();
    const [takeBack] = useTakeBackToldMutation();

    async function tell(people) {
        const employeeIds = idsOf(people);
        const send = (fields) =>
            record({ subjectType, id, body: { ...fields, employeeIds, version } }).unwrap();
        const telling = await ask(t('Told in person'), (answer) => (
            <ToldForm people={people} onSubmit={(fields) => send(fields).then(answer)} />
        ));
        if (telling)
            toastSuccess(
                t('{count, plural, one {Recorded # person} other {Recorded # people}}', {
                    count: telling.told,
                }),
            );
        return Boolean(telling);
    }

    async function undo(people) {
        const question = {
            title: t('Take back “told in person”?'),
            message: t('They count as missing again. The record keeps both steps.'),
            details: <Names people={people} />,
            action: t('Take back'),
        };
        if (!(await confirm(question))) return false;
        await takeBack({ subjectType, id, body: { employeeIds: idsOf(people) } }).unwrap();
        return true;
    }

    return (readers) => {
        const [missing, told] = [withStanding(readers, REASONS), withStanding(readers, ['told'])];
        return [
            missing.length > 0 && { icon: 'comments', title: t('Told in person'), run: () => tell(missing) },
            told.length > 0 && { kind: 'tinted', icon: 'undo', title: t('Take back'), run: () => undo(told) },
        ];
    };
}
