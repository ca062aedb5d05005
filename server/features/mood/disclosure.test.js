import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NO_SHOWINGS, averageOf, banded, disclose, figuresOf, withoutNote } from './disclosure.js';

const SEED = 20270106;
const PRIME = 1_000_003;

/** The rank of a matrix, by elimination modulo a prime. */
function rankOf(matrix) {
    let rows = matrix;
    let rank = 0;
    while ((rows = rows.filter((row) => row.some(Boolean))).length > 0) {
        const [pivot, ...rest] = rows;
        const column = pivot.findIndex(Boolean);
        rows = rest.map((row) =>
            row.map((cell, at) => (cell * pivot[column] - pivot[at] * row[column]) % PRIME),
        );
        rank++;
    }
    return rank;
}

const setsOf = (items, size) =>
    size === 0
        ? [[]]
        : items.flatMap((item, at) => setsOf(items.slice(at + 1), size - 1).map((set) => [item, ...set]));

/**
 * An HR user who knows who answered when, keeps every figure as an exact sum, and combines them in any way.
 * Each score that a person has held is an unknown, and each figure an equation.
 */
function observer(answers) {
    const unknowns = answers.filter(
        (answer, at) =>
            answers.slice(0, at).findLast(({ employeeId }) => employeeId === answer.employeeId)?.score !==
            answer.score,
    );
    const equations = [];
    return {
        /** Notes a figure, and gives the scores that it should be the average of. */
        see(revision, isInGroup) {
            const covered = unknowns.filter((answer) => answer.revision <= revision && isInGroup(answer));
            const terms = [...new Map(covered.map((answer) => [answer.employeeId, answer])).values()];
            equations.push(unknowns.map((answer) => Number(terms.includes(answer))));
            return terms.map(({ score }) => score);
        },
        /** Whether some combination of the figures speaks of these people and no others. */
        isolates(people) {
            const others = equations.map((row) =>
                row.filter((_, at) => !people.includes(unknowns[at].employeeId)),
            );
            return rankOf(others) < rankOf(equations);
        },
    };
}

const meanOf = (scores) =>
    averageOf(
        scores.reduce((sum, score) => sum + score),
        scores.length,
    );

const answerOf = (employeeId, departmentId, score, index) => ({
    revision: index + 1,
    employeeId,
    departmentId,
    score,
    note: null,
    signed: false,
});

const PEOPLE = [...Array(10).keys()];

const days = fc.record({
    minGroup: fc.integer({ min: 2, max: 4 }),
    homes: fc.array(fc.constantFrom('a', 'a', 'a', 'b', 'b', 'b', 'c', null), {
        minLength: 10,
        maxLength: 10,
    }),
    events: fc.array(
        fc.record({
            person: fc.constantFrom(...PEOPLE),
            score: fc.integer({ min: 1, max: 5 }),
            looks: fc.constantFrom(null, null, 'day', 'day', 'trend'),
        }),
        { minLength: 5, maxLength: 36, size: 'max' },
    ),
});

test('no arithmetic on everything HR was ever shown singles out fewer people than the minimum', () => {
    let departmentMoves = 0;
    const holds = ({ minGroup, homes, events }) => {
        const answers = events.map(({ person, score }, at) => answerOf(person, homes[person], score, at));
        const hr = observer(answers);
        let showings = NO_SHOWINGS;
        for (const { revision } of answers.filter((_, at) => events[at].looks)) {
            const soFar = answers.slice(0, revision);
            const before = showings;
            showings = disclose(soFar, before, {
                minGroup,
                companyOnly: events[revision - 1].looks === 'trend',
            });
            const { company, departments } = figuresOf(soFar, showings);
            if (showings.company.at(-1) === revision) {
                const scores = hr.see(revision, () => true);
                assert.deepEqual(company, { average: meanOf(scores), covers: scores.length });
            }
            for (const [id, own] of Object.entries(showings.departments)) {
                if (own === before.departments[id]) continue;
                assert.equal(
                    departments[id],
                    meanOf(hr.see(own.at(-1), ({ departmentId }) => departmentId === id)),
                );
                if (own.length > 1) departmentMoves++;
            }
        }
        assert.equal(setsOf(PEOPLE, minGroup - 1).find(hr.isolates), undefined);
    };
    fc.assert(fc.property(days, holds), { seed: SEED, numRuns: 250 });
    assert.ok(departmentMoves > 50, 'Hiding everything would pass too.');
});

test('the observer does catch figures that follow every answer', () => {
    const hr = observer([1, 2, 3, 4, 5, 1].map((score, at) => answerOf(at, null, score, at)));
    hr.see(5, () => true);
    assert.equal(hr.isolates([5]), false);
    hr.see(6, () => true);
    assert.equal(hr.isolates([5]), true);
});

test('a first look covers every answer, and hides only small departments and, for a small remainder, the smallest other', () => {
    const sizesOf = fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 6 });
    const holds = (sizes) => {
        const answers = sizes
            .flatMap((size) => Array(size).fill(String(size)))
            .map((departmentId, at) => answerOf(at, departmentId, 3, at));
        const { company, departments } = figuresOf(answers, disclose(answers, NO_SHOWINGS, { minGroup: 5 }));
        const large = sizes.filter((size) => size >= 5).sort((one, other) => one - other);
        const remainder = answers.length - large.reduce((sum, size) => sum + size, 0);
        assert.deepEqual(company, answers.length < 5 ? null : { average: 3, covers: answers.length });
        assert.deepEqual(
            Object.keys(departments).map(Number),
            large.slice(remainder > 0 && remainder < 5 ? 1 : 0),
        );
    };
    fc.assert(fc.property(sizesOf, holds), { seed: SEED, numRuns: 300 });
});

test('watched after every answer, the company figure keeps up and departments still appear and move', () => {
    const homes = fc.sample(fc.noBias(fc.constantFrom('a', 'b', 'c', 'd')), { seed: SEED, numRuns: 200 });
    const answers = homes.map((departmentId, at) => answerOf(at, departmentId, 1 + (at % 5), at));
    let showings = NO_SHOWINGS;
    for (const { revision } of answers)
        showings = disclose(answers.slice(0, revision), showings, { minGroup: 5 });
    assert.ok(showings.company.at(-1) >= 190);
    for (const id of 'abcd')
        assert.ok(showings.departments[id].length >= 3, String(showings.departments[id]));
});

test('no figure that HR reads fixes the score of anyone in its group', () => {
    for (let size = 2; size <= 40; size++) {
        // Any sum but the least and the greatest can be shared out in more than one way.
        const readingOf = (sum) => banded(averageOf(sum, size));
        assert.deepEqual(readingOf(size), readingOf(size + 1));
        assert.deepEqual(readingOf(size * 5), readingOf(size * 5 - 1));
    }
    assert.deepEqual(
        [1.6, 4.4].map(banded),
        [1.6, 4.4].map((average) => ({ average, band: null })),
    );
});

test('whoever signs and whenever, no anonymous note goes, and new ones come only with a group', () => {
    const steps = fc.array(fc.record({ person: fc.constantFrom(...PEOPLE), signs: fc.boolean() }), {
        size: 'max',
        maxLength: 40,
    });
    const holds = (events) => {
        const answers = [];
        let day = { showings: NO_SHOWINGS, notes: [] };
        for (const { person, signs } of events) {
            const earlier = answers.findLast(({ employeeId }) => employeeId === person);
            if (earlier && !signs) continue;
            if (earlier?.note && day.notes.includes(earlier.note))
                day = withoutNote(day, earlier.note, { signed: true });
            if (earlier) earlier.note = null;
            answers.push({
                ...answerOf(person, null, 3, answers.length),
                note: signs ? null : `Note ${person}`,
                signed: signs,
            });
            const showings = disclose(answers, day.showings, { minGroup: 3 });
            const { notes } = figuresOf(answers, showings);
            assert.ok(day.notes.every((note) => notes.includes(note)));
            assert.ok(notes.length === day.notes.length || notes.length >= day.notes.length + 3);
            day = { showings, notes };
        }
    };
    fc.assert(fc.property(steps, holds), { seed: SEED, numRuns: 300 });
});

test('an average is rounded half up to one decimal', () => {
    assert.deepEqual([averageOf(16, 6), averageOf(49, 20), averageOf(23, 20)], [2.7, 2.5, 1.2]);
});
