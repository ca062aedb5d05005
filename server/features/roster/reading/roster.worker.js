import { ROSTER_COLUMNS } from '../../../core/people/onThread.js';
import { excerpt, foldText } from '../../../../rules/text.js';
import { digest } from '../../../platform/keys.js';
import { readGrid } from '../../../platform/tables/table.worker.js';
import { guessFields, nameFields, valuesAt, withChosen } from './columns.js';
import { recordReader, sharedAddresses } from './entries.js';
import { isActiveStatus } from './statuses.js';
import { MOST_STATUS_QUESTIONS } from '../inputs.js';

const SAMPLES = 3;
const LONGEST_STATUS = 200;

/** What a choice is remembered under. It is a hash, since a file's first row may hold anything. */
const keyOf = (...texts) => digest(JSON.stringify(texts.map(foldText)));

function samplesAt({ rows }, at) {
    const samples = new Set();
    for (const { cells } of rows) if (cells[at] && samples.add(cells[at]).size === SAMPLES) break;
    return [...samples].map((text) => excerpt(text, 40));
}

/** Judges statuses by the words that we know, then by HR's `answers`. `questions` are the values that need one. */
function statusJudge(grid, fields, answers) {
    const verdicts = new Map();
    const questions = new Map();
    const columns = fields.flatMap((field, at) => (field === 'status' ? [at] : []));
    for (const at of columns) {
        const title = grid.titles[at];
        const counts = new Map();
        for (const value of valuesAt(grid, at)) counts.set(value, (counts.get(value) ?? 0) + 1);
        for (const [text, count] of counts) {
            const value = text.slice(0, LONGEST_STATUS);
            const [known, key] = [isActiveStatus(title, value), keyOf(title, value)];
            verdicts.set(`${title}\n${text}`, known ?? answers[key]);
            if (known !== undefined) continue;
            const question = questions.get(key) ?? { title, value, count: 0, isActive: answers[key] ?? null };
            questions.set(key, { ...question, count: question.count + count });
        }
    }
    return {
        isActive: (title, value) => !value || verdicts.get(`${title}\n${value}`),
        questions: [...questions.values()]
            .sort((one, other) => other.count - one.count)
            .slice(0, MOST_STATUS_QUESTIONS),
    };
}

/**
 * Reads a roster with the caller's `columns` and `statuses` over the company's `remembered` choices. Returns its `table`
 * of columns, the needed fields that are `missing`, its `records`, and the `choices` to remember.
 */
export async function readRoster({ columns, statuses, remembered, today, languages, ...file }) {
    const grid = await readGrid(file, ROSTER_COLUMNS);
    const layoutKey = keyOf('columns', ...grid.titles);
    const usual = remembered[layoutKey] ?? guessFields(grid);
    const fields = withChosen(grid, usual, columns);
    const choices = Object.fromEntries(
        statuses.map(({ title, value, isActive }) => [keyOf(title, value), isActive]),
    );
    if (fields.join() !== usual.join()) choices[layoutKey] = fields;

    const table = grid.titles.map((title, at) => ({
        title,
        field: fields[at],
        samples: samplesAt(grid, at),
    }));
    const missing = [
        !fields.includes('employeeNumber') && 'employeeNumber',
        nameFields(grid, fields).length === 0 && 'fullName',
    ].filter(Boolean);
    if (missing.length > 0) return { table, missing, records: [], questions: [], sharedAddresses: [] };

    const { isActive, questions } = statusJudge(grid, fields, { ...remembered, ...choices });
    const shared = sharedAddresses(grid, fields);
    const read = recordReader(grid, fields, { isActive, shared: new Set(shared), today, languages });
    return { table, missing, questions, choices, sharedAddresses: shared, records: grid.rows.map(read) };
}
