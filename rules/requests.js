import { isBefore } from 'date-fns/isBefore';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { dayField, idField, lineField, textField } from './fields.js';

export const REQUEST_TYPES = ['time_off', 'document', 'data_change', 'payroll_question', 'other'];
export const REQUEST_TITLE_MAX = 120;
export const REQUEST_TEXT_MAX = 4000;
export const MOST_ATTACHMENTS = 5;

/** The status machine. */
const NEXT = {
    open: ['in_progress', 'cancelled'],
    in_progress: ['approved', 'rejected'],
    approved: ['done'],
    rejected: ['done'],
    done: [],
    cancelled: [],
};

export const REQUEST_STATUSES = Object.keys(NEXT);
export const REQUEST_OUTCOMES = NEXT.in_progress;

export const nextStatuses = (status) => NEXT[status];
export const isDecision = (status) => REQUEST_OUTCOMES.includes(status);
export const isClosed = (status) => NEXT[status].length === 0;

export const UNFINISHED_STATUSES = REQUEST_STATUSES.filter((status) => !isClosed(status));

const attachmentsField = z
    .array(idField)
    .max(MOST_ATTACHMENTS, `Attach at most ${MOST_ATTACHMENTS} files.`)
    .nullish();

function checkDates({ type, startDate, endDate }, fault) {
    if (type !== 'time_off') {
        if (startDate || endDate) fault('type', 'Only time off has dates.');
        return;
    }
    if (!startDate) fault('startDate', 'The start date is required for time off.');
    if (!endDate) fault('endDate', 'The end date is required for time off.');
    if (startDate && endDate && isBefore(parseISO(endDate), parseISO(startDate)))
        fault('endDate', 'The end date cannot be before the start date.');
}

export const newRequestSchema = z
    .object({
        id: idField.optional(),
        type: z.enum(REQUEST_TYPES, { error: `The type is one of ${REQUEST_TYPES.join(', ')}.` }),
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
        if (!request.subjectType !== !request.subjectId)
            fault('subjectId', 'A linked item needs both its subjectType and its subjectId.');
    });

export const requestChangeSchema = z
    .object({
        status: z
            .enum(REQUEST_STATUSES, { error: `The status is one of ${REQUEST_STATUSES.join(', ')}.` })
            .optional(),
        note: textField('The note', REQUEST_TEXT_MAX, { min: 0 }).nullish(),
        assigneeId: idField.nullish(),
        claim: z.boolean().optional(),
    })
    .refine(({ status, note }) => status || !note, 'A note goes with a change of status.');

export const requestMessageSchema = z
    .object({
        id: idField.optional(),
        text: textField('The message', REQUEST_TEXT_MAX, { min: 0 }).optional(),
        fileIds: attachmentsField,
    })
    .refine(({ text, fileIds }) => text || fileIds?.length > 0, {
        path: ['text'],
        error: 'The message is required.',
    });
