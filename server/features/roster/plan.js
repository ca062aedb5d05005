import { foldText, wordsOf } from '../../../rules/text.js';
import { numberKeyOf } from '../../core/people/index.js';
import { FIRST_ADMIN_NUMBER } from '../accounts/index.js';
import { say } from './wording.js';
import { CURRENT_STATUSES } from '../../core/permissions/index.js';

/** The same name, or one with a middle name more. A first or last name in common is not enough: relatives have that. */
function haveOneName(...people) {
    const [shorter, longer] = people
        .map(({ fullName }) => wordsOf(fullName))
        .sort((one, other) => one.length - other.length);
    return shorter.every((word) => longer.includes(word)) && shorter.length >= Math.min(2, longer.length);
}

/** A mistyped or reused number must not hand one person's account and payslips to another. */
const isSurelySame = (person, row) => (row.email && person.email === row.email) || haveOneName(person, row);

const isCurrent = ({ status }) => CURRENT_STATUSES.includes(status);

function isSame(field, value, person) {
    const folded = (names) => [names ?? []].flat().map(foldText).sort().join('\n');
    return field === 'fullName' || !/Names?$/.test(field)
        ? value === person[field]
        : folded(value) === folded(person[field]);
}

/**
 * Decides what a roster's records mean. Tell it the company's people with `know`, and each record with `survey`. Then
 * `decide` each in turn, and ask for those who are `leaving`. `isBeyond(person)` says whom the caller may not touch.
 */
export function rosterPlanner({ viewerId, changeRoles, confirmIds, isBeyond }) {
    const [byNumber, byKey, byEmail, rowOfNumber, rowOfEmail, marked] = Array.from(
        { length: 6 },
        () => new Map(),
    );
    const [groupsInFile, mentioned, kept] = [new Set(), new Set(), new Set()];
    const confirmed = new Set(confirmIds);

    const numbered = ({ employeeNumber }) =>
        byNumber.get(employeeNumber) ?? byKey.get(numberKeyOf(employeeNumber));

    /** A file speaks for the groups that it names, so a new shift ends the old one and leaves the first aiders be. */
    function groupsAfter(person, groupNames) {
        const others = person.groupNames.filter((name) => !groupsInFile.has(foldText(name)));
        return [...new Map([...others, ...groupNames].map((name) => [foldText(name), name])).values()];
    }

    function changesTo(person, { groupNames, ...entry }) {
        const fields = { ...entry, ...(groupNames && { groupNames: groupsAfter(person, groupNames) }) };
        // People choose their own language, and a company's last admin must not leave unnoticed.
        if (person.language) delete fields.language;
        if (person.role === 'admin') delete fields.leavingDay;
        return Object.fromEntries(
            Object.entries(fields).filter(([field, value]) => !isSame(field, value, person)),
        );
    }

    function problemWith(person, entry) {
        const name = person.fullName;
        if (person.status === 'deactivated') return say.deactivated({ name });
        if (person.status === 'left') return say.hasLeft({ name });
        if (person.filesUntilDay && entry.leavingDay > person.filesUntilDay) return say.daysClash({ name });
        return entry.email && entry.email !== person.email && isBeyond(person)
            ? say.hasRights({ name })
            : null;
    }

    function match({ role, ...entry }) {
        const holder = entry.email && byEmail.get(entry.email);
        const isFirstAdmin = !numbered(entry) && holder?.employeeNumber === FIRST_ADMIN_NUMBER;
        const person = isFirstAdmin ? holder : numbered(entry);
        if (holder) kept.add(holder.id);
        if (holder && holder !== person) {
            const { fullName: name, employeeNumber: number } = holder;
            return { problem: say.emailOfAnother({ email: entry.email, name, number }) };
        }
        const roleNow = person?.role ?? 'employee';
        const rights = role && role !== roleNow && roleNow !== 'admin' ? { from: roleNow, role } : undefined;
        const fields = { ...entry, ...(rights && changeRoles && { role }) };
        if (!person) return { entry: fields, rights };
        const problem = problemWith(person, entry);
        if (problem) return { problem };
        const { employeeNumber } = isFirstAdmin ? entry : person;
        const doubted = isSurelySame(person, entry) ? undefined : person;
        if (!doubted || confirmed.has(person.id))
            return { person, rights, doubted, changes: changesTo(person, { ...fields, employeeNumber }) };
        return {
            kind: 'confirm',
            doubted,
            problem: say.numberOfAnother({ number: employeeNumber, name: person.fullName }),
        };
    }

    function decideEntry(row, entry) {
        const [number, { email, employeeNumber }] = [numberKeyOf(entry.employeeNumber), entry];
        if (rowOfNumber.has(number))
            return { problem: say.numberRepeated({ number: employeeNumber, row: rowOfNumber.get(number) }) };
        if (rowOfEmail.has(email))
            return { problem: say.emailRepeated({ email, row: rowOfEmail.get(email) }) };
        const outcome = match(entry);
        if (!outcome.problem || outcome.doubted) {
            rowOfNumber.set(number, row);
            if (email) rowOfEmail.set(email, row);
        }
        return outcome;
    }

    const mayEnd = (person) => isCurrent(person) && person.id !== viewerId && !isBeyond(person);

    return {
        know(person) {
            byNumber.set(person.employeeNumber, person);
            byKey.set(numberKeyOf(person.employeeNumber), person);
            if (person.email) byEmail.set(person.email, person);
        },
        survey(record) {
            for (const name of record.entry?.groupNames ?? []) groupsInFile.add(foldText(name));
            // Someone who came back has an old row and a current one.
            if (!record.gone) kept.add(numbered(record)?.id);
        },
        /** `{ problem, kind? }`, `{ entry }` for someone new, or `{ person, changes }`; perhaps with `rights` and `doubted`. */
        decide(record) {
            const { row, entry, gone, problem, kind } = record;
            if (!gone) return entry ? decideEntry(row, entry) : { problem, kind };
            const person = numbered(record);
            if (!person || !isSurelySame(person, record))
                return { kind: 'gone', problem: say.leftOut({ reason: gone }) };
            mentioned.add(person.id);
            if (kept.has(person.id) || !mayEnd(person))
                return { kind: 'gone', problem: say.leftOut({ reason: gone }) };
            marked.set(person.id, { ...person, reason: gone });
            return { kind: 'leaver', problem: say.stillActive({ reason: gone, name: person.fullName }) };
        },
        /** The current people whom the file marks as gone, and those whom it lacks. */
        leaving: () => ({
            leavers: [...marked.values()],
            absent: [...byNumber.values()].filter(
                (person) =>
                    mayEnd(person) &&
                    person.employeeNumber !== FIRST_ADMIN_NUMBER &&
                    ![kept, mentioned].some((ids) => ids.has(person.id)),
            ),
        }),
    };
}
