import { pageTexts } from '../../../platform/pdf/text.worker.js';
import { anotherOn, judgeFile } from '../guard/ownership.js';
import { readPage } from '../guard/page.js';
import { splitPages } from '../guard/split.js';
import { matchPath } from './fileNames.js';
import { LIMITS, checkLimits } from './limits.js';
import { rosterAt } from './rosterFile.js';
import { verdictOnNamed, verdictOnNameless, verdictOnPart } from './verdicts.js';
import { say } from './wording.js';

// More than a name that was stamped on a scan.
const ENOUGH_WORDS = 12;

/*
 * A kind says how a batch's files are read. `readPage(cells)` adds to what the guard reads on a page, and
 * `settle(pages, named)` returns the `fields` to add to a verdict, with a `hold` or the `reason` why it is unmatched.
 */
const PERSONAL_DOCUMENTS = { isStrict: true, hasNoMonth: true, readPage: () => null, settle: () => ({}) };

const kindOf = async (reading) =>
    reading ? (await import(reading.readerUrl)).kindFor(reading) : PERSONAL_DOCUMENTS;

const readerFor = (roster, kind) => ({
    read: (cells, scan) => Object.assign(readPage(cells, roster, scan), kind.readPage(cells, scan)),
    settles: ({ payees, showsPay }, wordCount) =>
        payees.length > 0 && (showsPay || wordCount >= ENOUGH_WORDS),
    tells: ({ payees, showsPay }) => payees.length > 0 || showsPay,
});

/** A name that can be read in several ways is settled by text that bears out exactly one of them. */
function settledByText(named, { uncropped }, kind) {
    const fitting = named.person
        ? []
        : named.candidates.filter(({ person }) => judgeFile(person, uncropped, kind).isChecked);
    return fitting.length === 1 ? { ...named, ...fitting[0], reason: null } : named;
}

function isCombined(parts, { reason }) {
    const owners = new Set(parts.flatMap(({ people }) => people));
    return parts.length > 1 && owners.size > (reason?.code === say.noNumber().code ? 0 : 1);
}

async function examineCombined(file, text, parts, named, job, kind) {
    checkLimits({ files: parts.length });
    const { cutParts } = await import('./cutParts.js');
    const { files, fault } = await cutParts({ ...job, ...file, parts, text });
    if (fault) return [{ reason: fault, isUnusable: true }];
    return parts.map((part, index) => ({ ...files[index], ...verdictOnPart(text, named, part, kind) }));
}

async function examineFile(file, job, roster, kind) {
    const source = { ...file, password: job.password, mostPages: LIMITS.combinedPages };
    const text = await pageTexts(source, readerFor(roster, kind));
    checkLimits({ combinedPages: text.pageCount });
    if (text.state === 'damaged') return [{ reason: say.damaged(), isUnusable: true }];
    if (text.unread.length > 0) return { unread: text.unread };

    const named = settledByText(matchPath(file, roster, kind), text, kind);
    const parts = named.person && !named.isYear ? [] : splitPages(text.pages);
    if (isCombined(parts, named)) return examineCombined(file, text, parts, named, job, kind);
    return [named.person ? verdictOnNamed(text, named, kind) : verdictOnNameless(text, named, parts, kind)];
}

/**
 * For each file, a list of its verdict, or of one for each part of a combined PDF. A part has its own name and
 * bytes. A file whose pictures must be read first gives `{ unread }`, and comes again with its `scans`.
 */
export async function examine({ files, ...job }) {
    const [roster, kind] = [rosterAt(job.rosterPath), await kindOf(job.reading)];
    const outcomes = [];
    for (const file of files) outcomes.push(await examineFile(file, job, roster, kind));
    return outcomes;
}

/** `{ unread }` as above, or `{ another }`: see `anotherOn`. */
export async function findAnother({ rosterPath, employeeId, ...source }) {
    const roster = rosterAt(rosterPath);
    const { pages, unread } = await pageTexts(source, readerFor(roster, PERSONAL_DOCUMENTS));
    const owner = roster.people.find(({ id }) => id === employeeId);
    const isSettled = pages.some(({ payees }) => payees.flat().includes(owner));
    return unread.length > 0 && !isSettled ? { unread } : { another: anotherOn(pages, owner) };
}
