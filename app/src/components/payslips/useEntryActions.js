import { useNavigation } from '@react-navigation/native';
import { amountField, labelField } from '../../../../rules/payslipInputs';
import { PAYSLIP_LABEL_MAX, payslipTitle, periodLabel } from '../../../../rules/payslips';
import { counted } from '../../../../rules/text';
import { allEntriesOf, useChangePayslipBatchMutation } from '../../services/payslipBatches.service';
import { report, toastError } from '../../utils/toast';
import { choosePerson } from '../people/choosePerson';
import { confirm, offer } from '../ui/dialogs';
import { askForText } from './askForText';
import { chooseMonth } from './chooseMonth';

const askLabel = () =>
    askForText('Keep both', {
        label: 'Label',
        hint: 'The employee sees it beside the month, as in Bonus or Advance.',
        limit: PAYSLIP_LABEL_MAX,
        field: labelField,
        action: 'Keep both',
    });

const SEVERAL = 'Where a month has several payslips, choose Replace on the file’s own card.';

export const hasSuggestion = ({ suggestedEmployeeId, year }) => Boolean(suggestedEmployeeId && year);

const replacement = ({ fileId }, rival) => ({ fileId, action: 'replace', replacesFileId: rival?.fileId });

/** Calls `act` with what a conflict could replace, asking which where there are several. */
function withRival(entry, question, act) {
    if (entry.rivals.length <= 1) return act(entry.rivals[0]);
    const choiceOf = (rival) => ({
        title: payslipTitle({ ...entry, ...rival }),
        hint: rival.name ?? 'Already sent',
        icon: 'file-invoice-dollar',
        run: () => act(rival),
    });
    return offer(question, entry.rivals.map(choiceOf));
}

/** What HR can do with a batch's files. Each action asks what it needs to, and reports how it went. */
export function useEntryActions(batch) {
    const navigation = useNavigation();
    const [change] = useChangePayslipBatchMutation();
    const when = batch.state === 'draft' ? 'when you publish' : 'at once';
    const send = (decisions, success) =>
        report(change({ id: batch.id, action: 'resolve', decisions }), success);
    const decide = (entries, decision, success) =>
        send(
            entries.map(({ fileId }) => ({ fileId, ...decision })),
            success,
        );
    const show = (fileId, title) => navigation.navigate('File', { fileId, title });

    /** `warning` is what speaks against it. */
    async function assign(entry, person, warning) {
        const period =
            [entry, batch].find(({ year }) => year) ?? (await chooseMonth('Which month is it for?'));
        const agreed =
            period &&
            (await confirm({
                title: `Assign to ${person.fullName}?`,
                message:
                    `${warning ?? ''} ${entry.name} becomes their payslip for ${periodLabel(period)}, and reaches them ${when}.`.trim(),
                action: 'Assign',
                danger: Boolean(warning),
            }));
        const { year, month } = period ?? {};
        if (agreed) await decide([entry], { action: 'assign', employeeId: person.id, year, month });
    }

    async function confirmReplacing(decisions, title, message) {
        if (await confirm({ title, message, action: 'Replace', danger: true })) await send(decisions);
    }

    const replace = (entry) =>
        withRival(entry, 'Which one does it replace?', (rival) =>
            confirmReplacing(
                [replacement(entry, rival)],
                `Replace ${entry.employeeName}’s payslip?`,
                `The earlier file for ${payslipTitle({ ...entry, ...rival })} is deleted, and the new one takes its place ${when}.`,
            ),
        );

    function replaceAll(entries) {
        const clear = entries.filter(({ rivals }) => rivals.length <= 1);
        if (clear.length === 0) return toastError(new Error(SEVERAL));
        return confirmReplacing(
            clear.map((entry) => replacement(entry, entry.rivals[0])),
            `Replace ${counted(clear.length, 'payslip')}?`,
            `The earlier file of each is deleted, and the new one takes its place ${when}. ${clear.length < entries.length ? SEVERAL : ''}`,
        );
    }

    async function keepBoth(entries) {
        const answer = await askLabel();
        if (answer) await decide(entries, { action: 'keepBoth', label: answer.value }, 'Both are kept');
    }

    async function acceptOwners(entries) {
        const suggested = entries.filter(hasSuggestion);
        const agreed = await confirm({
            title: `Assign ${counted(suggested.length, 'file')}?`,
            message: `Each goes to the employee whom its text identifies, ${when}.`,
            action: 'Assign',
        });
        const assignment = ({ fileId, suggestedEmployeeId: employeeId }) => ({
            fileId,
            action: 'assign',
            employeeId,
        });
        if (agreed) await send(suggested.map(assignment), 'Assigned');
    }

    const forAll = (group, act) => () =>
        allEntriesOf(batch.id, group).then((all) => all.length > 0 && act(all), toastError);

    return {
        replace,
        keepBoth: (entry) => keepBoth([entry]),
        replaceAll: forAll('conflicts', replaceAll),
        keepAll: forAll('conflicts', keepBoth),
        acceptAllOwners: (group) => forAll(group, acceptOwners)(),
        preview: ({ fileId, name }) => show(fileId, name),
        showRival: (entry) =>
            withRival(entry, 'Which one?', (rival) =>
                show(rival.fileId, payslipTitle({ ...entry, ...rival })),
            ),
        open: ({ payslipId }) => navigation.navigate('Payslip', { id: payslipId }),
        assignAsNamed: (entry) =>
            assign(entry, { id: entry.employeeId, fullName: entry.employeeName }, entry.reason),
        assignAsSuggested: (entry) =>
            assign(entry, { id: entry.suggestedEmployeeId, fullName: entry.suggestedName }),
        async assignToAnother(entry) {
            const person = await choosePerson('Whose payslip is it?');
            if (person) await assign(entry, person);
        },
        async discard(entry) {
            const question = {
                title: 'Discard this file?',
                message: `${entry.name} is deleted and reaches no one.`,
            };
            if (await confirm({ ...question, action: 'Discard', danger: true }))
                await decide([entry], { action: 'discard' }, 'Discarded');
        },
        async typeAmount({ fileId, employeeName, netAmount, suggestedAmount }) {
            const answer = await askForText(`Net amount of ${employeeName}`, {
                label: `Net amount in ${batch.currency}`,
                hint:
                    netAmount === null && suggestedAmount
                        ? 'Read from the PDF. Check it before saving.'
                        : 'Leave it empty to show no amount.',
                initial: netAmount ?? suggestedAmount ?? '',
                inputMode: 'decimal',
                field: amountField(batch.currency),
                action: 'Save',
            });
            const amounts = answer && [{ fileId, netAmount: answer.value }];
            if (amounts) await report(change({ id: batch.id, action: 'amounts', amounts }), 'Amount saved');
        },
    };
}
