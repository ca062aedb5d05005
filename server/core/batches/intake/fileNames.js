import { hintsAt, monthOfWord, periodsIn } from '../guard/dates.js';
import { personLabel } from '../guard/roster.js';
import { wordsOf } from '../../../../rules/text.js';
import { say } from './wording.js';

/*
 * A name is a list of tokens that matter (numbers and month words) among words that do not. A reading takes
 * some of them as the employee number and must account for all the others. A name is matched only when it
 * has one reading, and that reading fits one person.
 */

const COPY_SUFFIX = /(?:\s*\(\d{1,2}\)|[ _-]+(?:copy|kopie|c[oó]pia|copie)(?: \d{1,2})?)+$/i;
const VERSION = /^(?:v|rev|run|q|p|part|page)\d{1,2}$/;
const GLUED = /^(?:payslips?|payroll|salary|slip|recibo|nomina|employee|emp|id|no|nr)$/;
// `2024`, and a tax year such as `2024-25`.
const YEARS = /^20\d\d(?: (?:20)?\d\d)?$/;
const MOST_NUMBER_PARTS = 4;
const MOST_TOKENS = 12;

const hasDigit = (word) => /\d/.test(word);

/** `apr2025` and `emp123` are two words each. `a123` is one, and never 123. */
function unglue(word, roster) {
    const atoms = word.replace(/^(\d{4})m(\d\d)$/, '$1 $2').match(/\d+|[^\d ]+/g);
    const isGlued = atoms.every((atom) => hasDigit(atom) || monthOfWord(atom) || GLUED.test(atom));
    return isGlued && roster.numbered(word).length === 0 ? atoms : [word];
}

/** Where numbers have letters, as in `B-123` or `123-A`, the letters belong to the digits beside them. */
function joinAffixes(words, { prefixes, suffixes }) {
    const joined = [];
    for (const [at, word] of words.entries()) {
        const isAttached = hasDigit(word)
            ? prefixes.has(words[at - 1])
            : suffixes.has(word) && hasDigit(words[at - 1] ?? '');
        joined.push(isAttached ? `${joined.pop()}-${word}` : word);
    }
    return joined;
}

function tokensOf(name, roster) {
    const words = wordsOf(name.replace(/(?:\.pdf)+$/i, '').replace(COPY_SUFFIX, ''));
    // April Jones is a person, not a month.
    const names = roster.namesIn(words).filter(({ start, end }) => end - start > 1);
    const others = words.filter((word, at) => !names.some(({ start, end }) => at >= start && at < end));
    const matters = (word) =>
        roster.numbered(word).length > 0 || monthOfWord(word) || (hasDigit(word) && !VERSION.test(word));
    const separate = others.flatMap((word) => unglue(word, roster));
    return { tokens: joinAffixes(separate, roster).filter(matters), names };
}

/** Every way to take an employee number out of the tokens, and the way that takes none. */
function* cutsOf(tokens, roster) {
    yield { number: null, people: [], before: [], after: tokens };
    for (let start = 0; start < tokens.length; start++) {
        for (let end = start + 1; end <= Math.min(tokens.length, start + MOST_NUMBER_PARTS); end++) {
            const number = tokens.slice(start, end).join('-');
            const isExact = roster.numberedExactly(number).length > 0;
            // "04" is how a month is written, not how the number 4 or 000004 is.
            const isOneNumber = end === start + 1 && hasDigit(number) && !/^0\d$/.test(number);
            if (!isExact && !isOneNumber) continue;
            const people = roster.numbered(number);
            yield { number, people, isExact, before: tokens.slice(0, start), after: tokens.slice(end) };
        }
    }
}

const restOf = ({ before, after }) => [...before, ...after];

/** A last digit counts copies, unless it could be the employee number itself. */
function periodsBeforeCounter(cut, roster) {
    const counter = cut.after.at(-1) ?? '';
    const isCounter = /^[1-9]$/.test(counter) && roster.numberedExactly(counter).length === 0;
    return isCounter && cut.isExact && cut.number.length > 2 ? periodsIn(restOf(cut).slice(0, -1)) : [];
}

/** Beside a number with its leading zeros or letters, one unrelated code, such as the company's, may stand. */
function periodsBesideCode(cut, roster) {
    if (!cut.isExact || !/^0\d{3}|\p{L}/u.test(cut.number)) return [];
    const rest = restOf(cut);
    const isCode = (token) =>
        token.length > 2 &&
        token.length !== cut.number.length &&
        !monthOfWord(token) &&
        roster.numbered(token).length === 0;
    return rest.flatMap((token, at) =>
        isCode(token) ? periodsIn(rest.filter((_, other) => other !== at)) : [],
    );
}

/** The readings of the plainest kind that the name has. A reading's `period` is null where the rest only `hints` at one. */
function readingsOf(cuts, roster, hints) {
    const kinds = [
        (cut) => (cut.before.length > 0 && cut.after.length > 0 ? [] : periodsIn(restOf(cut))),
        (cut) => periodsIn(restOf(cut)),
        (cut) => [...periodsBeforeCounter(cut, roster), ...periodsBesideCode(cut, roster)],
        (cut) => (restOf(cut).length === 0 || hints(restOf(cut)) ? [null] : []),
    ];
    for (const periodsOf of kinds) {
        const readings = cuts.flatMap((cut) => periodsOf(cut).map((period) => ({ ...cut, period })));
        if (readings.length > 0) return readings;
    }
    return [];
}

/** `7_2025_11` is in the documented order, which holds unless another order fits an employee too. */
function preferDocumented(readings) {
    const fitting = readings.filter(({ people }) => people.length > 0);
    const isDocumented = ({ before, after }) => before.length === 0 && /^\d{4} \d\d$/.test(after.join(' '));
    return fitting.length === 1 && isDocumented(fitting[0]) ? fitting : readings;
}

const agreeOn = (readings, valueOf) => new Set(readings.map(valueOf)).size === 1;

function ownerOf(readings, names) {
    if (readings.length === 0) return { reason: say.unclearName() };
    const [{ number, people }] = readings;
    if (!agreeOn(readings, (reading) => reading.number)) return { reason: say.severalNumbers() };
    if (!number) return { reason: say.noNumber() };
    if (people.length === 0) return { reason: say.unknownNumber({ number: number.toUpperCase() }) };
    if (people.length > 1)
        return { reason: say.sharedNumber({ number, names: people.slice(0, 3).map(personLabel) }) };
    const [person] = people;
    if (names.length === 0 || names.some((name) => name.people.includes(person))) return { person };
    return {
        reason: say.numberAgainstName({
            numbered: personLabel(person),
            named: personLabel(names[0].people[0]),
        }),
    };
}

const isDay = (tokens) => tokens.length === 3 || /^\d{8}$/.test(tokens[0]);

/** The months that readings give, and whether they give them as a whole day, which may be that of the export. */
const datesOf = (readings) => ({
    periods: [
        ...new Map(
            readings.flatMap(({ period }) => (period ? [[`${period.year} ${period.month}`, period]] : [])),
        ).values(),
    ],
    isDay: readings.some((reading) => isDay(restOf(reading))),
});

/**
 * Whose a file is by its name alone: `{ person, reason, periods, isDay, isYear, candidates }`. With no `person`,
 * `reason` says why, and `candidates` has `{ person, periods, isDay }` for each one whom the file's text may settle
 * on. `isYear` says that the person's number could be a year.
 *
 * `chosen` is the month that HR chose. Where the batch `hasNoMonth`, a name may have a year alone, or other numbers.
 */
export function matchName(name, roster, { chosen, hasNoMonth } = {}) {
    const { tokens, names } = tokensOf(name, roster);
    const cuts = tokens.length > MOST_TOKENS ? [] : [...cutsOf(tokens, roster)];
    const hints = (rest) => (hasNoMonth ? YEARS.test(rest.join(' ')) : chosen && hintsAt(rest, chosen));
    const readings = preferDocumented(readingsOf(cuts, roster, hints));
    const possible = hasNoMonth ? cuts : readings;
    const candidates = [...new Set(possible.flatMap(({ people }) => people))].map((person) => ({
        person,
        ...datesOf(possible.filter(({ people }) => people.includes(person))),
    }));
    return {
        person: null,
        reason: null,
        ...datesOf(readings),
        ...ownerOf(readings, names),
        isYear: YEARS.test(readings[0]?.number),
        candidates:
            names.length > 0
                ? candidates.filter(({ person }) => names[0].people.includes(person))
                : candidates,
    };
}

/** The same for a file in a ZIP, with `ofFolder`: the month that its folder's name gives, if any. */
export function matchPath({ name, folderName }, roster, options) {
    const { periods = [] } = folderName ? matchName(folderName, roster) : {};
    const ofFolder = periods.length === 1 ? periods[0] : null;
    return { ...matchName(name, roster, { ...options, chosen: options.chosen ?? ofFolder }), ofFolder };
}
