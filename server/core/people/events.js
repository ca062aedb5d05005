import * as z from 'zod';
import { EVERYONE } from '../../../rules/audiences.js';
import { accessChanged, emit } from '../../platform/events.js';
import { ANY_SCOPE } from '../permissions/index.js';
import { readPerson } from './queries.js';
import { colleagueSchema } from './views.js';

const NOTHING = { schema: z.object({}), data: {} };
const ON_THE_FEED = { channel: 'feed', to: { audience: EVERYONE } };

/** Makes the lists of people and units load again, and the profiles of those whom the address `also` reaches. */
export const tellOfRoster = (tx, { companyId }, also) =>
    emit(tx, {
        ...NOTHING,
        companyId,
        type: 'people.changed',
        to: { permission: 'directory', over: ANY_SCOPE, ...also },
    });

/** Tells of a change to one person, and the feed too if it shows something that differs from `before`. Returns the person. */
export async function tellOfPerson(tx, viewer, id, before) {
    const person = await readPerson(tx, viewer, id);
    const { companyId } = viewer;
    tellOfRoster(tx, viewer, { employeeIds: [id] });
    if (Object.keys(colleagueSchema.shape).some((field) => person[field] !== before?.[field]))
        emit(tx, {
            ...ON_THE_FEED,
            companyId,
            type: 'colleague.updated',
            schema: colleagueSchema,
            data: person,
        });
    return person;
}

/** Tells of a change to many people at once, which the feed may show. */
export function tellOfMany(tx, { companyId }, also) {
    tellOfRoster(tx, { companyId }, also);
    emit(tx, { ...ON_THE_FEED, ...NOTHING, companyId, type: 'colleagues.changed' });
}

/**
 * Call it when people have joined or left, or their place, groups or rights have changed. Their open sockets are
 * judged anew, and each module that listens for `people.moved` catches up after the commit.
 */
export async function peopleMoved(tx, { companyId }, employeeIds) {
    if (employeeIds.length === 0) return;
    accessChanged(tx, employeeIds);
    await tx.enqueue('people.moved', { companyId, employeeIds, seq: await tx.nextSeq() });
}
