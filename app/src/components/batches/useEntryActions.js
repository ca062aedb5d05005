import { useNavigation } from '@react-navigation/native';
import { labelField } from '../../../../rules/payslipInputs';
import { PAYSLIP_LABEL_MAX } from '../../../../rules/payslips';
import { counted } from '../../../../rules/text';
import { allEntriesOf, batchUrl, useChangeBatchMutation } from '../../services/batches.service';
import { report, toastError } from '../../utils/toast';
import { chooseMonth } from '../payslips/chooseMonth';
import { choosePerson } from '../people/choosePerson';
import { confirm, offer } from '../ui/dialogs';
import { askForText } from './askForText';
import { WHEN_IT_GOES, recipientOf, slotTitle } from './looks';
import { useBatchKind } from './useBatchKind';

const askLabel = () =>
    askForText('Keep both', {
        label: 'Label',
        hint: 'The employee sees it beside the month, as in Bonus or Advance.',
        limit: PAYSLIP_LABEL_MAX,
        field: labelField,
        action: 'Keep both',
    });

const SEVERAL = 'Where someone has several, choose Replace on the file’s own card.';
const KEPT = 'The earlier one comes back if you recall the new one.';

const sentences = (...parts) => parts.filter(Boolean).join(' ');
const replacement = ({ fileId }, rival) => ({ fileId, action: 'replace', replacesFileId: rival?.fileId });
const assignment = (entry) => ({ fileId: entry.fileId, action: 'assign', employeeId: recipientOf(entry).id });

/**
 * What HR can do with a batch's files. Each action asks what it needs to and reports how it went. One that decides
 * resolves to whether it did.
 */
export function useEntryActions(batch) {
    const kind = useBatchKind();
    const navigation = useNavigation();
    const [change] = useChangeBatchMutation();
    const url = batchUrl(kind, batch);
    const when = WHEN_IT_GOES[batch.state];
    const send = (decisions, success) => report(change({ url, action: 'resolve', decisions }), success);
    const decide = (entries, decision, success) =>
        send(
            entries.map(({ fileId }) => ({ fileId, ...decision })),
            success,
        );
    const show = (fileId, title) => navigation.navigate('File', { fileId, title });
    const hasMonth = (entry) => !kind.isMonthly || Boolean(entry.year ?? batch.year);
    const titleOf = (entry, changes) => slotTitle(batch, { ...entry, ...changes });

    /** Calls `act` with what a conflict could replace, asking which where there are several. */
    function withRival(entry, question, act) {
        if (entry.rivals.length <= 1) return act(entry.rivals[0]);
        const choiceOf = (rival) => ({
            title: titleOf(entry, rival),
            hint: rival.name ?? 'Already sent',
            icon: kind.icon,
            run: () => act(rival),
        });
        return offer(question, entry.rivals.map(choiceOf));
    }

    /** `warning` is what speaks against it. */
    async function assign(entry, person, warning) {
        const period = hasMonth(entry) ? {} : await chooseMonth('Which month is it for?');
        if (!period) return false;
        const title = titleOf(entry, period);
        const outcome = kind.isMonthly
            ? `${entry.name} becomes their payslip for ${title}.`
            : `${entry.name} becomes their “${title}”.`;
        const agreed = await confirm({
            title: `Assign to ${person.fullName}?`,
            message: sentences(warning, outcome, when),
            action: 'Assign',
            danger: Boolean(warning),
        });
        return agreed && decide([entry], { action: 'assign', employeeId: person.id, ...period });
    }

    const confirmReplacing = async (decisions, title, message) =>
        (await confirm({ title, message, action: 'Replace', danger: true })) && send(decisions);

    const replace = (entry) =>
        withRival(entry, 'Which one does it replace?', (rival) =>
            confirmReplacing(
                [replacement(entry, rival)],
                `Replace ${entry.employeeName}’s ${kind.item}?`,
                sentences(
                    `The new file takes the place of ${titleOf(entry, rival)}.`,
                    when,
                    !rival?.name && KEPT,
                ),
            ),
        );

    function replaceAll(entries) {
        const clear = entries.filter(({ rivals }) => rivals.length <= 1);
        if (clear.length === 0) return toastError(new Error(SEVERAL));
        return confirmReplacing(
            clear.map((entry) => replacement(entry, entry.rivals[0])),
            `Replace ${counted(clear.length, kind.item)}?`,
            sentences(
                'Each new file takes the place of the earlier one.',
                when,
                clear.length < entries.length && SEVERAL,
            ),
        );
    }

    async function keepBoth(entries) {
        const answer = kind.isMonthly ? await askLabel() : {};
        return answer && decide(entries, { action: 'keepBoth', label: answer.value }, 'Both are kept');
    }

    async function assignAll(entries, question, success) {
        const placed = entries.filter((entry) => recipientOf(entry) && hasMonth(entry));
        if (placed.length === 0) return toastError(new Error('None of these has a person and a month yet.'));
        return (
            (await confirm(question(counted(placed.length, 'file')))) && send(placed.map(assignment), success)
        );
    }

    const acceptOwners = (entries) =>
        assignAll(
            entries.filter(({ suggestedEmployeeId }) => suggestedEmployeeId),
            (files) => ({
                title: `Assign ${files}?`,
                message: sentences('Each goes to the employee whom its text identifies.', when),
                action: 'Assign',
            }),
            'Assigned',
        );

    const release = (entries) =>
        assignAll(
            entries,
            (files) => ({
                title: `Release ${files}?`,
                message: sentences(
                    'Each goes to the person shown beside it, also those that you have not looked at.',
                    when,
                    'The audit log records that you released them.',
                ),
                action: 'Release',
                danger: true,
            }),
            'Released',
        );

    async function discard(entries) {
        const [title, message] =
            entries.length === 1
                ? ['Discard this file?', `${entries[0].name} is deleted and reaches no one.`]
                : [`Discard ${counted(entries.length, 'file')}?`, 'They are deleted and reach no one.'];
        const agreed = await confirm({ title, message, action: 'Discard', danger: true });
        return agreed && decide(entries, { action: 'discard' }, 'Discarded');
    }

    const forAll = (params, act) =>
        allEntriesOf(url, params).then((all) => all.length > 0 && act(all), toastError);

    return {
        replace,
        keepBoth: (entry) => keepBoth([entry]),
        discard: (entry) => discard([entry]),
        replaceAll: () => forAll({ group: 'conflicts' }, replaceAll),
        keepAll: () => forAll({ group: 'conflicts' }, keepBoth),
        acceptAllOwners: (group) => forAll({ group }, acceptOwners),
        releaseAll: (cause) => forAll({ group: 'held', cause }, release),
        discardAll: (cause) => forAll({ group: 'held', cause }, discard),
        /** These three are for a page that HR is looking at, and ask nothing that they need not. */
        sayYes: (entry) => (hasMonth(entry) ? send([assignment(entry)]) : assign(entry, recipientOf(entry))),
        sayYesAsPrinted: (entry) => send([{ ...assignment(entry), ...entry.printedPeriod }]),
        sayNo: (entry) => decide([entry], { action: 'discard' }),
        preview: ({ fileId, name }) => show(fileId, name),
        showRival: (entry) =>
            withRival(entry, 'Which one?', (rival) => show(rival.fileId, titleOf(entry, rival))),
        open: (entry) => navigation.navigate(kind.screens.item, { id: entry.payslipId ?? entry.documentId }),
        assignAsNamed: (entry) =>
            assign(entry, { id: entry.employeeId, fullName: entry.employeeName }, entry.reason),
        assignAsSuggested: (entry) => assign(entry, recipientOf(entry)),
        async assignToAnother(entry) {
            const person = await choosePerson(kind.words.whose, { permission: kind.permission });
            return person && assign(entry, person);
        },
        async changeMonth(entry) {
            const period = await chooseMonth('Which month is it for?', { current: entry });
            return (
                period &&
                decide([entry], { action: 'assign', label: entry.label, ...period }, 'Month changed')
            );
        },
    };
}
