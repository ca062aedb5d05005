import { useNavigation } from '@react-navigation/native';
import { labelField } from '../../../../rules/payslipInputs';
import { PAYSLIP_LABEL_MAX } from '../../../../rules/payslips';
import { allEntriesOf, batchUrl, useChangeBatchMutation } from '../../services/batches.service';
import { report, toastError } from '../../utils/toast';
import { chooseMonth } from '../payslips/chooseMonth';
import { choosePerson } from '../people/choosePerson';
import { confirm, offer } from '../ui/dialogs';
import { askForText } from './askForText';
import { WHEN_IT_GOES, recipientOf, slotTitle } from './looks';
import { useBatchKind } from './useBatchKind';
import { t } from '../../i18n';
import { sentencesOf } from './sentences';

const askLabel = () =>
    askForText(t('Keep both'), {
        label: t('Label'),
        hint: t('The employee sees it beside the month, as in Bonus or Advance.'),
        limit: PAYSLIP_LABEL_MAX,
        field: labelField,
        action: t('Keep both'),
    });

const several = () => t('Where someone has several, choose Replace on the file’s own card.');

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
    const say = sentencesOf(kind);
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
            hint: rival.name ?? t('Already sent'),
            icon: kind.icon,
            run: () => act(rival),
        });
        return offer(question, entry.rivals.map(choiceOf));
    }

    /** `warning` is what speaks against it. */
    async function assign(entry, person, warning) {
        const period = hasMonth(entry) ? {} : await chooseMonth(t('Which month is it for?'));
        if (!period) return false;
        const outcome = say.becomes({ file: entry.name, title: titleOf(entry, period) });
        const agreed = await confirm({
            title: t('Assign to {name}?', { name: person.fullName }),
            message: sentences(warning, outcome, when),
            action: t('Assign'),
            danger: Boolean(warning),
        });
        return agreed && decide([entry], { action: 'assign', employeeId: person.id, ...period });
    }

    const confirmReplacing = async (decisions, title, message) =>
        (await confirm({ title, message, action: t('Replace'), danger: true })) && send(decisions);

    const replace = (entry) =>
        withRival(entry, t('Which one does it replace?'), (rival) =>
            confirmReplacing(
                [replacement(entry, rival)],
                say.replaceOne({ name: entry.employeeName }),
                sentences(
                    t('The new file takes the place of {title}.', { title: titleOf(entry, rival) }),
                    when,
                    !rival?.name && t('The earlier one comes back if you recall the new one.'),
                ),
            ),
        );

    function replaceAll(entries) {
        const clear = entries.filter(({ rivals }) => rivals.length <= 1);
        if (clear.length === 0) return toastError(new Error(several()));
        return confirmReplacing(
            clear.map((entry) => replacement(entry, entry.rivals[0])),
            say.replace({ count: clear.length }),
            sentences(
                t('Each new file takes the place of the earlier one.'),
                when,
                clear.length < entries.length && several(),
            ),
        );
    }

    async function keepBoth(entries) {
        const answer = kind.isMonthly ? await askLabel() : {};
        return answer && decide(entries, { action: 'keepBoth', label: answer.value }, t('Both are kept'));
    }

    async function assignAll(entries, question, success) {
        const placed = entries.filter((entry) => recipientOf(entry) && hasMonth(entry));
        if (placed.length === 0)
            return toastError(new Error(t('None of these has a person and a month yet.')));
        return (await confirm(question(placed.length))) && send(placed.map(assignment), success);
    }

    const acceptOwners = (entries) =>
        assignAll(
            entries.filter(({ suggestedEmployeeId }) => suggestedEmployeeId),
            (count) => ({
                title: t('{count, plural, one {Assign # file?} other {Assign # files?}}', { count }),
                message: sentences(t('Each goes to the employee whom its text identifies.'), when),
                action: t('Assign'),
            }),
            t('Assigned'),
        );

    const release = (entries) =>
        assignAll(
            entries,
            (count) => ({
                title: t('{count, plural, one {Release # file?} other {Release # files?}}', { count }),
                message: sentences(
                    t('Each goes to the person shown beside it, also those that you have not looked at.'),
                    when,
                    t('The audit log records that you released them.'),
                ),
                action: t('Release'),
                danger: true,
            }),
            t('Released'),
        );

    async function discard(chosen) {
        const entries = chosen.filter(({ fileId }) => fileId);
        if (entries.length === 0) return false;
        const [title, message] =
            entries.length === 1
                ? [
                      t('Discard this file?'),
                      t('{name} is deleted and reaches no one.', { name: entries[0].name }),
                  ]
                : [
                      t('{count, plural, one {Discard # file?} other {Discard # files?}}', {
                          count: entries.length,
                      }),
                      t('They are deleted and reach no one.'),
                  ];
        const agreed = await confirm({ title, message, action: t('Discard'), danger: true });
        return agreed && decide(entries, { action: 'discard' }, t('Discarded'));
    }

    const forAll = (params, act) =>
        allEntriesOf(url, params).then((all) => all.length > 0 && act(all), toastError);

    return {
        replace,
        keepBoth: (entry) => keepBoth([entry]),
        discard: (entry) => discard([entry]),
        /** For the rows that are selected. */
        many: { replace: replaceAll, keepBoth, acceptOwners, discard },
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
            withRival(entry, t('Which one?'), (rival) => show(rival.fileId, titleOf(entry, rival))),
        open: (entry) => navigation.navigate(kind.screens.item, { id: entry.payslipId ?? entry.documentId }),
        assignAsNamed: (entry) =>
            assign(entry, { id: entry.employeeId, fullName: entry.employeeName }, entry.reason),
        assignAsSuggested: (entry) => assign(entry, recipientOf(entry)),
        async assignToAnother(entry) {
            const person = await choosePerson(kind.words.whose, { permission: kind.permission });
            return person && assign(entry, person);
        },
        async changeMonth(entry) {
            const period = await chooseMonth(t('Which month is it for?'), { current: entry });
            return (
                period &&
                decide([entry], { action: 'assign', label: entry.label, ...period }, t('Month changed'))
            );
        },
    };
}
