import { confirms, objectionTo } from '../guard/ownership.js';
import { NO_NUMBER, NO_PERIOD, matchPath } from './fileNames.js';
import { suggestNetPay } from '../guard/netPay.js';
import { readPage } from '../guard/page.js';
import { splitPages } from '../guard/split.js';
import { BATCH_LIMITS } from '../../../../rules/payslips.js';
import { pageTexts } from '../../../platform/pdf/text.worker.js';
import { say } from '../guard/wording.js';
import { checkLimits } from './limits.js';
import { rosterAt } from './rosterFile.js';

const DAMAGED = 'This PDF is damaged and cannot be opened.';
const UNREAD = {
    locked: 'It is locked: with the right password, its text can say whose it is.',
    scanned: 'It is a scan, with no text to say whose it is.',
};

function stateOf({ person, period, reason, isHeld }) {
    if (reason) return { state: isHeld ? 'held' : 'unmatched', reason };
    if (!period) return { state: 'unmatched', reason: NO_PERIOD };
    if (person.status === 'deactivated')
        return { state: 'held', reason: `${person.fullName} is deactivated and cannot open it.` };
    return { state: 'ready', reason: null };
}

/** The verdict on pages for a `person` and `period`. Given a `reason`, they wait for HR. */
function verdictOn(pages, finding, { currency }) {
    const { person, period, suggested } = finding;
    const { state, reason } = stateOf(finding);
    const [owner, likely] = state === 'unmatched' ? [null, person] : [person, suggested];
    return {
        ...period,
        state,
        reason,
        employeeId: owner?.id ?? null,
        suggestedEmployeeId: likely?.id ?? null,
        checked: confirms(likely ?? owner, pages),
        suggestedMinor: suggestNetPay(pages, currency),
    };
}

function isCombined(parts, named) {
    const owners = new Set(parts.flatMap(({ people }) => people));
    return parts.length > 1 && owners.size > (named.reason === NO_NUMBER ? 0 : 1);
}

async function examineNameless(file, text, named, job) {
    const whole = (more, person = null, isHeld = false) => {
        const reason = [named.reason, more].filter(Boolean).join(' ');
        return [verdictOn(text.pages, { ...named, person, reason, isHeld }, job)];
    };
    if (text.state !== 'text') return whole(UNREAD[text.state]);
    const parts = splitPages(text.pages);
    if (!isCombined(parts, named)) {
        const [{ person, people, reason }] = parts;
        const objection = person && objectionTo(person, text.uncropped);
        if (objection) return whole(objection, null, true);
        if (person) return whole(`Its text identifies ${person.fullName}.`, person);
        return people.length > 0 ? whole(reason, null, true) : whole();
    }
    checkLimits({ payslips: parts.length });
    const { cutParts } = await import('./cutParts.js');
    const { files, fault } = await cutParts({ ...job, ...file, parts, text });
    if (fault) return [{ reason: fault, isUnusable: true }];
    return parts.map(({ pages, people, ...owner }, index) => ({
        ...files[index],
        ...verdictOn(
            pages.map((page) => text.pages[page]),
            { ...owner, period: named.period, isHeld: people.length > 0 },
            job,
        ),
    }));
}

function soleOwnerOf(pages) {
    const [{ person, reason }] = splitPages(pages);
    return person && !reason && !objectionTo(person, pages) ? person : null;
}

async function examineFile(file, job, roster) {
    const text = await pageTexts(
        { ...job, path: file.path, mostPages: BATCH_LIMITS.combinedPages },
        (cells) => readPage(cells, roster),
    );
    checkLimits({ combinedPages: text.pageCount });
    if (text.state === 'damaged') return [{ reason: DAMAGED, isUnusable: true }];
    const named = matchPath(file, roster, job.period);
    if (!named.person) return examineNameless(file, text, named, job);
    const objection = objectionTo(named.person, text.uncropped);
    const held = objection && {
        reason: objection,
        isHeld: true,
        suggested: soleOwnerOf(text.uncropped),
    };
    return [verdictOn(text.pages, { ...named, ...held }, job)];
}

/** For each file, its verdict, or one for each part of a combined PDF. A part has its own name and bytes. */
export async function examine({ files, ...job }) {
    const roster = rosterAt(job.rosterPath);
    const verdicts = [];
    for (const file of files) verdicts.push(await examineFile(file, job, roster));
    return verdicts;
}

/** See `namesAnother`. */
export async function findAnother({ path, rosterPath, employeeId }) {
    const { pages } = await pageTexts({ path, mostPages: 50 }, (cells) =>
        readPage(cells, rosterAt(rosterPath)),
    );
    if (pages.some(({ mentioned }) => [...mentioned].some(({ id }) => id === employeeId))) return null;
    const at = pages.findIndex(({ payees }) => payees.length > 0);
    const person = pages[at]?.payees[0][0];
    return person ? { person, page: at + 1, reason: say.namesAnother({ name: person.fullName }) } : null;
}
