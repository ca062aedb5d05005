import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { readPerson } from './queries.js';
import { colleagueSchema } from './views.js';

const NOTHING = { schema: z.object({}), data: {} };
const ON_THE_FEED = { channel: 'feed', to: { everyone: true } };

/** Makes HR's lists of people and departments load again, and the profiles of those that `also` names. */
export const tellStaff = (tx, { companyId }, also) =>
    emit(tx, { ...NOTHING, companyId, type: 'people.changed', to: { staff: true, ...also } });

/** Tells of a change to one person, whose name and photo the feed shows too. Returns the person. */
export async function tellOfPerson(tx, viewer, id) {
    const person = await readPerson(tx, viewer, id);
    const { companyId } = viewer;
    tellStaff(tx, viewer, { employeeIds: [id] });
    emit(tx, { ...ON_THE_FEED, companyId, type: 'colleague.updated', schema: colleagueSchema, data: person });
    return person;
}

/** Tells of a change to many people at once. */
export function tellOfEveryone(tx, { companyId }, also) {
    tellStaff(tx, { companyId }, also);
    emit(tx, { ...ON_THE_FEED, ...NOTHING, companyId, type: 'colleagues.changed' });
}
