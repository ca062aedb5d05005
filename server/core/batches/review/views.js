import * as z from 'zod';
import { ENTRY_GROUPS } from '../../../../rules/batches.js';

const STATES = Object.values(ENTRY_GROUPS).flat();
const COUNTED = [...STATES, 'viewed'];
const [text, number] = [z.string().nullable(), z.int().nullable()];

const entryFields = {
    position: z.int(),
    name: z.string(),
    state: z.enum(STATES),
    fileId: text,
    sentFileId: text,
    employeeId: text,
    employeeName: text,
    employeeNumber: text,
    employeeStatus: text,
    suggestedEmployeeId: text,
    suggestedName: text,
    suggestedNumber: text,
    year: number,
    month: number,
    label: text,
    choice: text,
    rivals: z
        .array(z.object({ fileId: z.string(), label: text, name: text }))
        .describe(
            'What a conflict could replace: what was sent, and with a `name` other files of the draft.',
        ),
    reason: text,
    cause: text,
    heldPage: number,
    checked: z.boolean(),
    viewedAt: text,
};

const missing = z.object({
    employeeId: z.string(),
    name: z.string(),
    employeeNumber: z.string(),
    status: z.string(),
});

const batchFields = {
    id: text,
    state: z.enum(['draft', 'scheduled', 'published', 'recalled', 'dryRun']),
    year: number,
    month: number,
    publishAt: text,
    createdAt: z.string(),
    counts: z.object(Object.fromEntries(COUNTED.map((name) => [name, z.int()]))),
};

/** The schemas of the replies about one kind of batch. */
export function schemasOf({ views }) {
    const entry = z.object({ ...entryFields, ...views.entryFields });
    const basics = z.object({ ...batchFields, ...views.batchFields });
    const batch = basics.extend({ isComplete: z.boolean(), uploaderName: z.string() });
    const entries = z.array(entry).nullable();
    return {
        entry,
        missing,
        batch,
        summary: batch.extend({
            ...views.figureFields,
            missingCount: z.int(),
            uncheckedCount: z.int(),
            deactivatedCount: z.int(),
            causes: z.array(z.object({ cause: z.string(), title: z.string(), count: z.int() })),
        }),
        result: basics.extend({
            saved: entries,
            unmatched: entries,
            conflicts: entries,
            held: entries,
            missing: z.array(missing).nullable(),
        }),
    };
}

export const batchView = (batch, language) => ({
    ...batch,
    ...batch.kind.views.batch(batch, language),
    counts: Object.fromEntries(COUNTED.map((name) => [name, batch.counts[name] ?? 0])),
});

const BLANK_ENTRY = Object.fromEntries(Object.keys(entryFields).map((field) => [field, null]));

/** A dry run's entries lack the fields that are stored or joined. */
export const asStored = (entry) => ({ ...BLANK_ENTRY, ...entry });

// A copy of each of 10,000 rows takes a tenth of the time of publishing them.
export const entryView = (batch, entry) => Object.assign(entry, batch.kind.views.entry(entry, batch));
