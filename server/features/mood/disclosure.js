/*
 * What HR may be shown of one day's moods. Pure: no database and no clock.
 *
 * An answer is `{ revision, employeeId, departmentId, score, note, signed }`, and a changed answer is a further
 * one by the same person. A showing is the revision up to which a figure covered its group's answers.
 *
 * Subtracting one showing from the next gives the sum of a batch of answers. Each answer lies in one company
 * batch and one department batch, or in none yet, so the answers are the edges of a graph whose nodes are the
 * batches and UNSHOWN. Whatever HR adds and subtracts, the answers left over include a cut of that graph. A
 * new batch is therefore safe when `minGroup` paths, no two through the same person, lead from it to UNSHOWN,
 * or when no path does, since its sum then follows from what was already shown.
 */

const UNSHOWN = Object.freeze([]);

export const NO_SHOWINGS = { company: [], departments: {}, notes: [] };

export const lastOf = (showings) => showings.at(-1) ?? 0;

const BANDS = { low: 1.5, high: 4.5 };

/** An average as HR reads it. At 1.0 or 5.0 it would be everyone's score, so each end of the scale is one band. */
export function banded(average) {
    if (average === null) return { average, band: null };
    if (average <= BANDS.low) return { average: BANDS.low, band: 'low' };
    return average >= BANDS.high ? { average: BANDS.high, band: 'high' } : { average, band: null };
}

/** Sum ÷ count, to one decimal. */
export const averageOf = (sum, count) => Math.round((sum * 10) / count) / 10;

export const isSameAnswer = (one, other) =>
    one.score === other?.score && one.note === other.note && one.signed === other.signed;

/** Each person's answer as it stood at a revision. */
function standingAt(answers, revision) {
    const standing = new Map();
    for (const answer of answers) if (answer.revision <= revision) standing.set(answer.employeeId, answer);
    return standing;
}

/** How many people pass `hasMoved(now, then)`, where `then` is their answer at the last showing. */
function moversSince(answers, showings, hasMoved) {
    const then = standingAt(answers, lastOf(showings));
    return [...standingAt(answers, Infinity)].filter(([person, now]) => hasMoved(now, then.get(person)))
        .length;
}

const hasNewScore = (now, then) => now.score !== then?.score;

// Someone whom HR knows by their signed note is no cover for an anonymous one.
const hasNewUnsignedAnswer = (now, then) => !now.signed && !isSameAnswer(now, then);

/** The answers that move a sum, as edges. A node is the list of its edges. */
function edgesOf(answers) {
    const scores = new Map();
    const edges = [];
    for (const { revision, employeeId, departmentId, score } of answers) {
        if (scores.get(employeeId) !== score)
            edges.push({ revision, employeeId, departmentId, company: UNSHOWN, department: UNSHOWN });
        scores.set(employeeId, score);
    }
    return edges;
}

/** Sets one end of a group's edges to the batch in which each was shown. */
function joinBatches(edges, end, showings) {
    let next = 0;
    for (const revision of showings) {
        const batch = [];
        for (; edges[next]?.revision <= revision; next++) {
            edges[next][end] = batch;
            batch.push(edges[next]);
        }
    }
}

/** The people along a shortest path from a batch to UNSHOWN that avoids those `taken`, or null. */
function pathOut(start, taken) {
    const paths = new Map([[start, []]]);
    for (const [node, people] of paths) {
        for (const { employeeId, company, department } of node) {
            const neighbour = company === node ? department : company;
            if (taken.has(employeeId) || paths.has(neighbour)) continue;
            if (neighbour === UNSHOWN) return [...people, employeeId];
            paths.set(neighbour, [...people, employeeId]);
        }
    }
    return null;
}

function isSafe(batch, minGroup) {
    const taken = new Set();
    for (let found = 0; found < minGroup; found++) {
        const people = pathOut(batch, taken);
        if (!people) return found === 0;
        people.forEach((person) => taken.add(person));
    }
    return true;
}

/** Makes a batch of a department's unshown edges and keeps it in the graph, if that is safe. */
function tryBatch(edges, minGroup) {
    const batch = edges.filter((edge) => edge.department === UNSHOWN);
    batch.forEach((edge) => (edge.department = batch));
    if (isSafe(batch, minGroup)) return true;
    batch.forEach((edge) => (edge.department = UNSHOWN));
    return false;
}

function byDepartment(items) {
    const groups = new Map();
    for (const item of items) {
        if (!groups.has(item.departmentId)) groups.set(item.departmentId, []);
        groups.get(item.departmentId).push(item);
    }
    groups.delete(null);
    return groups;
}

/** Moves what departments it safely can, from the largest down, so that the smallest gives way. */
function discloseDepartments(allAnswers, { company, departments: before }, minGroup) {
    const revision = lastOf(company);
    const answers = allAnswers.filter((answer) => answer.revision <= revision);
    const edges = edgesOf(answers);
    const edgesIn = byDepartment(edges);
    joinBatches(edges, 'company', company);
    for (const [id, showings] of Object.entries(before)) joinBatches(edgesIn.get(id), 'department', showings);

    const after = { ...before };
    const largestFirst = [...byDepartment(answers)]
        .map(([id, own]) => ({ id, own, size: standingAt(own, revision).size }))
        .sort((one, other) => other.size - one.size || one.id.localeCompare(other.id));
    for (const { id, own } of largestFirst) {
        const showings = before[id] ?? [];
        if (moversSince(own, showings, hasNewScore) >= minGroup && tryBatch(edgesIn.get(id), minGroup))
            after[id] = [...showings, revision];
    }
    return after;
}

const areDepartmentsDue = ({ company, departmentsJudgedAt = 0 }) => departmentsJudgedAt < lastOf(company);

/**
 * The showings after HR has looked once more at `answers`, which are in order of revision. No department
 * runs ahead of the company, so a new company batch is in no other and is safe by its size alone.
 * With `companyOnly`, for a day that is only a point of the trend, nothing else moves.
 */
export function disclose(answers, before, { minGroup, companyOnly }) {
    const { revision } = answers.at(-1);
    const after = { ...before };
    if (moversSince(answers, before.company, hasNewScore) >= minGroup)
        after.company = [...before.company, revision];
    if (companyOnly) return after;
    if (areDepartmentsDue(after)) {
        after.departments = discloseDepartments(answers, after, minGroup);
        after.departmentsJudgedAt = lastOf(after.company);
    }
    if (moversSince(answers, before.notes, hasNewUnsignedAnswer) >= minGroup) after.notes = [revision];
    return after;
}

/**
 * A day's `showings` and shown `notes` once one of those notes has been replaced. It goes at once, unless its writer
 * now signs: HR would see the name come and the note go. Then it stays, as a kept note that belongs to no one.
 */
export function withoutNote({ showings, notes }, note, { signed }) {
    const kept = showings.keptNotes ?? [];
    if (signed) return { showings: { ...showings, keptNotes: [...new Set([...kept, note])] }, notes };
    const isGone = (each, at) => at === notes.indexOf(note) && !kept.includes(note);
    return { showings, notes: notes.filter((each, at) => !isGone(each, at)) };
}

/** Whether enough has been written for `disclose` to have anything to judge. */
export function couldMove(showings, revision, { minGroup, companyOnly }) {
    const isGroupBehind = (own) => revision - lastOf(own) >= minGroup;
    if (isGroupBehind(showings.company)) return true;
    return !companyOnly && (isGroupBehind(showings.notes) || areDepartmentsDue(showings));
}

/** The newest revision that any figure covers. */
export const shownRevisionOf = ({ company, departments, notes }) =>
    Math.max(...[company, notes, ...Object.values(departments)].map(lastOf));

/** `{ company: { average, covers } | null, departments: { [id]: average }, notes }`, as last shown. */
export function figuresOf(answers, showings) {
    const shown = (group, groupShowings) => [...standingAt(group, lastOf(groupShowings)).values()];
    const average = (group) =>
        averageOf(
            group.reduce((sum, { score }) => sum + score, 0),
            group.length,
        );
    const covered = shown(answers, showings.company);
    const groups = byDepartment(answers);
    const notes = shown(answers, showings.notes).flatMap(({ note }) => note ?? []);
    // A kept note that its writer has gone back to must not show twice.
    const kept = (showings.keptNotes ?? []).filter((note) => !notes.includes(note));
    return {
        company: covered.length > 0 ? { average: average(covered), covers: covered.length } : null,
        departments: Object.fromEntries(
            Object.entries(showings.departments).map(([id, own]) => [
                id,
                average(shown(groups.get(id), own)),
            ]),
        ),
        // Sorted by their text, which says nothing of who wrote when.
        notes: [...notes, ...kept].sort(),
    };
}

/**
 * Which figures leave out answers that have been given: `{ company, departments }`, a flag and a set of ids. A turnout
 * is a department's `{ departmentId, people, revision }`. While the company waits, so does every department that has
 * a figure: marking only the one that moved would say where the last answer came from.
 */
export function heldBackOf(turnouts, showings, minGroup) {
    const { company, departments } = showings ?? NO_SHOWINGS;
    const isCompanyBehind = company.length > 0 && turnouts.some(({ revision }) => revision > lastOf(company));
    const behind = turnouts.filter(({ departmentId, people, revision }) => {
        const own = departments[departmentId];
        return own ? isCompanyBehind || revision > lastOf(own) : people >= minGroup;
    });
    return { company: isCompanyBehind, departments: new Set(behind.map(({ departmentId }) => departmentId)) };
}
