import { readPage, resembles } from './payslipPages.js';
import { personLabel } from './payslipRoster.js';

const strangersOn = ({ strangeNames, strangeNumbers }) => [...strangeNames, ...strangeNumbers];

/** Why a file with these page texts must not go to `owner`, or null. */
export function objectionTo(owner, texts, roster) {
    const pages = texts.map((text) => readPage(text, roster));
    const ownPages = pages.filter(({ mentioned }) => mentioned.has(owner));
    // Payroll may know the owner by a number or a spelling of its own.
    const aliases = new Set(ownPages.flatMap(strangersOn));
    const isAlias = (text) => aliases.has(text) || (ownPages.length === 0 && resembles(text, owner));

    for (const [index, page] of pages.entries()) {
        const where = pages.length > 1 ? `Page ${index + 1}` : 'The page';
        const isOwn = page.mentioned.has(owner);
        const other = page.payees.find((people) => !people.includes(owner));
        if (other && (page.isSure || !isOwn)) {
            return isOwn
                ? `${where} also identifies ${personLabel(other[0])}.`
                : `${where} belongs to ${personLabel(other[0])}, not to ${personLabel(owner)}.`;
        }
        const strangers = isOwn ? [] : strangersOn(page);
        if (strangers.length > 0 && !strangers.some(isAlias))
            return `${where} is for "${strangers[0]}", not for ${personLabel(owner)}.`;
    }
    return null;
}
