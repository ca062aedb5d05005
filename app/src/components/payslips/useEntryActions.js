import { useNavigation } from '@react-navigation/native';
import { amountField, labelField } from '../../../../rules/payslipInputs';
import { PAYSLIP_LABEL_MAX, periodLabel } from '../../../../rules/payslips';
import { counted } from '../../../../rules/text';
import { allEntriesOf, useChangePayslipBatchMutation } from '../../services/payslipBatches.service';
import { report, toastError } from '../../utils/toast';
import { choosePerson } from '../people/choosePerson';
import { confirm } from '../ui/dialogs';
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

/** What HR can do with a batch's files. Each action asks what it needs to, and reports how it went. */
export function useEntryActions(batch) {
    const navigation = useNavigation();
    const [change] = useChangePayslipBatchMutation();
    const when = batch.state === 'draft' ? 'when you publish' : 'at once';
    const decide = (entries, decision, success) => {
        const decisions = entries.map(({ fileId }) => ({ fileId, ...decision }));
        return report(change({ id: batch.id, action: 'resolve', decisions }), success);
    };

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

    async function replace(entries) {
        const [{ employeeName }] = entries;
        const isOne = entries.length === 1;
        const agreed = await confirm({
            title: isOne
                ? `Replace ${employeeName}’s payslip?`
                : `Replace ${counted(entries.length, 'payslip')}?`,
            message: `The earlier ${isOne ? `file for ${periodLabel(entries[0])}` : 'file of each'} is deleted, and the new one takes its place ${when}.`,
            action: 'Replace',
            danger: true,
        });
        if (agreed) await decide(entries, { action: 'replace' }, 'Replaced');
    }

    async function keepBoth(entries) {
        const answer = await askLabel();
        if (answer) await decide(entries, { action: 'keepBoth', label: answer.value }, 'Both are kept');
    }

    async function acceptOwners(entries) {
        const suggested = entries.filter(({ suggestedEmployeeId, year }) => suggestedEmployeeId && year);
        const agreed = await confirm({
            title: `Assign ${counted(suggested.length, 'file')}?`,
            message: `Each goes to the employee whom its text identifies, ${when}.`,
            action: 'Assign',
        });
        if (agreed) await decide(suggested, { action: 'assign' }, 'Assigned');
    }

    const forAll = (group, act) => () =>
        allEntriesOf(batch.id, group).then((all) => all.length > 0 && act(all), toastError);

    return {
        replace: (entry) => replace([entry]),
        keepBoth: (entry) => keepBoth([entry]),
        replaceAll: forAll('conflicts', replace),
        keepAll: forAll('conflicts', keepBoth),
        acceptAllOwners: forAll('unmatched', acceptOwners),
        preview: ({ fileId, name }) => navigation.navigate('File', { fileId, title: name }),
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
