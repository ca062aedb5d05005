import { judgeFile } from '../guard/ownership.js';
import { personLabel } from '../guard/roster.js';
import { splitPages } from '../guard/split.js';
import { holding } from '../guard/wording.js';
import { say } from './wording.js';

/*
 * A verdict says what becomes of one file, or one part of a combined PDF:
 * - `state`: `ready`, `held`, or `unmatched` where there is no one to hold it for.
 * - `reason`: a phrase on why it waits. Files that are held for the same thing have the same `cause`, a phrase's code.
 * - `heldPage`: the page for HR to look at, counted from 1.
 * - `employeeId`, `suggestedEmployeeId`, and `checked` where its text shows it to be theirs.
 * The batch's kind adds fields of its own.
 */

const NO_TEXT = { locked: say.locked, scanned: say.noText };

const holdOnLeaver = (person) =>
    person?.status === 'deactivated' && holding.deactivated({ name: person.fullName });

/** `finding` has the `person`, and a `hold` or the `reason` why it is unmatched. */
function verdictOn(pages, named, finding, kind) {
    const { fields, ...ofKind } = kind.settle(pages, named);
    const unmatched = finding.reason ?? (finding.hold ? null : ofKind.reason);
    const { person, suggested, isChecked } = finding;
    const hold = !unmatched && (finding.hold || ofKind.hold || holdOnLeaver(person));
    return {
        ...fields,
        state: unmatched ? 'unmatched' : hold ? 'held' : 'ready',
        reason: unmatched ?? (hold ? hold.reason : null),
        cause: hold ? hold.cause.code : null,
        heldPage: hold ? (hold.heldPage ?? 1) : null,
        employeeId: (!unmatched && person?.id) || null,
        suggestedEmployeeId: (unmatched ? person : suggested)?.id ?? null,
        checked: Boolean(isChecked),
    };
}

/** The one person whom all of these pages are shown to be for, if any. */
function soleOwnerOf(pages, kind) {
    const [{ person, hold }] = splitPages(pages);
    return person && !hold && judgeFile(person, pages, kind).isChecked ? person : null;
}

/** The verdict on a file whose name gives its `person`. */
export function verdictOnNamed(text, named, kind) {
    const { isChecked, hold } = judgeFile(named.person, text.uncropped, kind);
    const sole = hold && soleOwnerOf(text.uncropped, kind);
    const isSeen = isChecked && text.state === 'text';
    const finding = { person: named.person, hold, suggested: sole, isChecked: isSeen || Boolean(sole) };
    return verdictOn(text.pages, named, finding, kind);
}

/** The verdict on one person's file whose name does not say whose: at best, its text suggests them. */
export function verdictOnNameless(text, named, [first], kind) {
    const both = (second) => (second ? say.both({ first: named.reason, second }) : named.reason);
    const { isChecked, hold } = first?.person ? judgeFile(first.person, text.uncropped, kind) : (first ?? {});
    if (hold && first.people.length > 0)
        return verdictOn(text.pages, named, { hold: { ...hold, reason: both(hold.reason) } }, kind);
    const person = first?.person;
    const more = person ? say.identifies({ name: personLabel(person) }) : NO_TEXT[text.state]?.();
    return verdictOn(text.pages, named, { person, isChecked, reason: both(more) }, kind);
}

/** The verdict on one part of a combined PDF. */
export function verdictOnPart(text, named, { pages, people, person, hold }, kind) {
    const finding = hold && people.length === 0 ? hold : { person, hold, isChecked: !hold };
    return verdictOn(
        pages.map((page) => text.pages[page]),
        named,
        finding,
        kind,
    );
}
