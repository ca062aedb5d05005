import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { namesOf, say } from './wording.js';

const NOTHING = z.object({});

/** Makes the apps of an address load again what is asked and what was sent. */
export const tellChanged = (tx, { companyId }, to) =>
    emit(tx, { companyId, to, type: 'documentRequest.changed', schema: NOTHING, data: {} });

/** A notice that leads someone to the form of a request. */
export const noticeOf = ({ companyId }, requestId, title) => ({
    companyId,
    kind: 'document',
    subjectType: 'documentRequest',
    subjectId: requestId,
    title,
    body: say.title(namesOf(requestId)),
});
