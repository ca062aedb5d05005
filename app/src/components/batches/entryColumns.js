import { t } from '../../i18n';
import { moneyLabel } from '../../i18n/formats';
import { entryAmountText } from '../payslips/amountText';
import { payslipTitle } from '../payslips/titles';
import { cautionsOver, recipientOf, settledStatusOf } from './looks';

const missingColumns = () => [
    { title: t('Name'), flex: 2, text: ({ name }) => name },
    { title: t('Number'), text: ({ employeeNumber }) => t('No. {number}', { number: employeeNumber }) },
    { title: t('Status'), text: ({ status }) => status === 'invited' && t('Invited') },
];

/** The columns of one group of a batch's review. */
export function entryColumns(group, { isMonthly }, { currency }) {
    if (group === 'missing') return missingColumns();
    const file = { title: t('File'), sort: 'name', flex: 2.6, text: ({ name }) => name };
    const person = {
        title: t('Employee'),
        sort: 'employee',
        flex: 2,
        text: ({ employeeName }) => employeeName,
    };
    const month = isMonthly && {
        title: t('Month'),
        flex: 2,
        from: 480,
        text: (entry) => entry.year && payslipTitle(entry),
    };
    const amount = (title, text) => isMonthly && { title, flex: 2.2, end: true, text };
    const money = (field) => (entry) => entry[field] !== null && moneyLabel(entry[field], currency);
    const status = { title: t('Status'), flex: 2, text: settledStatusOf };
    const columns = {
        saved: [
            person,
            { ...file, from: 720 },
            month,
            amount(
                t('Net amount'),
                (entry) => entry.state !== 'unchanged' && entryAmountText(entry, currency),
            ),
            { ...status, tags: cautionsOver },
        ],
        amounts: [
            person,
            amount(t('The table says'), money('tableAmount')),
            amount(t('The PDF prints'), money('suggestedAmount')),
        ],
        closed: [file, person, status],
    }[group] ?? [
        file,
        { ...person, text: (entry) => recipientOf(entry)?.fullName, sort: undefined },
        { title: t('Why'), flex: 3, from: 480, text: ({ reason }) => reason },
    ];
    return columns.filter(Boolean);
}
