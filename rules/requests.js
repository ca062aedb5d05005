import { isBefore } from 'date-fns/isBefore';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { dayField, idField, lineField, textField } from './fields.js';
import { faults } from './wording.js';

const say = faults('requestField', {
    notAType: 'The type is one of {types}.',
    notAStatus: 'The status is one of {statuses}.',
    strayDates: 'Only time off has dates.',
    noStart: 'The start date is required for time off.',
    noEnd: 'The end date is required for time off.',
    endsTooEarly: 'The end date cannot be before the start date.',
    tooManyFiles: 'Attach at most {max} files.',
    halfALink: 'A linked item needs both its subjectType and its subjectId.',
    strayNote: 'A note goes with a change of status.',
    emptyMessage: 'The message is required.',
});

export const REQUEST_TYPES = ['time_off', 'document', 'data_change', 'payroll_question', 'other'];
export const REQUEST_TITLE_MAX = 120;
export const REQUEST_TEXT_MAX = 4000;
export const MOST_ATTACHMENTS = 5;

/** The status machine. */
export const NEXT_STATUSES = {
    open: ['in_progress', 'cancelled'],
    in_progress: ['approved', 'rejected'],
    approved: ['done'],
    rejected: ['done'],
    done: [],
    cancelled: [],
};

export const REQUEST_STATUSES = Object.keys(NEXT_STATUSES);
export const REQUEST_OUTCOMES = NEXT_STATUSES.in_progress;

export const isDecision = (status) => REQUEST_OUTCOMES.includes(status);
export const isClosed = (status) => NEXT_STATUSES[status].length === 0;

const attachmentsField = z
    .array(idField)
    .max(MOST_ATTACHMENTS, say.tooManyFiles({ max: MOST_ATTACHMENTS }))
    .nullish();

function checkDates({ type, startDate, endDate }, fault) {
    if (type !== 'time_off') {
        if (startDate || endDate) fault('type', say.strayDates());
        return;
    }
    if (!startDate) fault('startDate', say.noStart());
    if (!endDate) fault('endDate', say.noEnd());
    if (startDate && endDate && isBefore(parseISO(endDate), parseISO(startDate)))
        fault('endDate', say.endsTooEarly());
}

export const newRequestSchema = z
    .object({
        id: idField.optional(),
        type: z.enum(REQUEST_TYPES, { error: say.notAType({ types: REQUEST_TYPES.join(', ') }) }),
        title: lineField('The title', REQUEST_TITLE_MAX),
        description: textField('The description', REQUEST_TEXT_MAX),
        startDate: dayField.nullish(),
        endDate: dayField.nullish(),
        fileIds: attachmentsField,
        subjectType: z.enum(['post', 'document', 'payslip']).nullish(),
        subjectId: idField.nullish(),
    })
    .superRefine((request, check) => {
        const fault = (field, message) => check.addIssue({ code: 'custom', path: [field], message });
        checkDates(request, fault);
        if (!request.subjectType !== !request.subjectId) fault('subjectId', say.halfALink());
    });

export const requestChangeSchema = z
    .object({
        status: z
            .enum(REQUEST_STATUSES, { error: say.notAStatus({ statuses: REQUEST_STATUSES.join(', ') }) })
            .optional(),
        note: textField('The note', REQUEST_TEXT_MAX, { min: 0 }).nullish(),
        assigneeId: idField.nullish(),
        claim: z.boolean().optional(),
    })
    .refine(({ status, note }) => status || !note, say.strayNote());

export const requestMessageSchema = z
    .object({
        id: idField.optional(),
        text: textField('The message', REQUEST_TEXT_MAX, { min: 0 }).optional(),
        fileIds: attachmentsField,
    })
    .refine(({ text, fileIds }) => text || fileIds?.length > 0, {
        path: ['text'],
        error: say.emptyMessage(),
    });
