import { haveSameForm, resembles, strangersOn } from './page.js';
import { personLabel } from './roster.js';

/** Whether a file's read pages all have text, and one of them pays `owner` and no one else. */
export const confirms = (owner, pages) =>
    pages.every(({ text }) => text) &&
    pages.some(({ payees }) => payees.length > 0 && payees.every((people) => people.includes(owner)));

/** Why a file with these read pages must not go to `owner`, or null. */
export function objectionTo(owner, pages) {
    const ownPages = pages.filter(({ mentioned }) => mentioned.has(owner));
    const [firstOwn] = ownPages;
    // Payroll may know the owner by a number or a spelling of its own.
    const aliases = new Set(ownPages.flatMap(strangersOn));
    const isAlias = (text) => aliases.has(text) || (!firstOwn && resembles(text, owner));

    function faultOf(page) {
        const [other] = page.payees.find((people) => !people.includes(owner)) ?? [];
        if (page.mentioned.has(owner)) return other && page.isSure && `also identifies ${personLabel(other)}`;
        if (other) return `belongs to ${personLabel(other)}, not to ${personLabel(owner)}`;
        const strangers = strangersOn(page);
        if (strangers.length > 0)
            return !strangers.some(isAlias) && `is for "${strangers[0]}", not for ${personLabel(owner)}`;
        if (firstOwn)
            return (
                haveSameForm(page, firstOwn) &&
                `looks like another payslip, and does not name ${personLabel(owner)}`
            );
        const [numbered] = page.mentioned;
        return (
            numbered && `has the number of ${personLabel(numbered)}, and does not name ${personLabel(owner)}`
        );
    }

    for (const [index, page] of pages.entries()) {
        const fault = faultOf(page);
        if (fault) return `${pages.length > 1 ? `Page ${index + 1}` : 'The page'} ${fault}.`;
    }
    return null;
}
