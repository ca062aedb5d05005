import { json } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { checkIds } from '../audiences/index.js';
import { amendPerson } from './actions.js';
import { auditChanges } from './history.js';
import { say } from './wording.js';

const unitsIn = (grants) =>
    Object.fromEntries(
        ['siteIds', 'deptIds'].map((list) => [
            list,
            [...new Set(grants.flatMap((grant) => grant[list] ?? []))],
        ]),
    );

/** Replaces an employee's rights. */
export const setGrants = (ctx, viewer, id, { grants: given }) =>
    amendPerson(ctx, viewer, id, async (tx, person) => {
        const grants = given.length > 0 ? given : null;
        if (grants && person.role !== 'employee') throw conflict(say.grantsForEmployees());
        if (grants && person.status === 'left') throw conflict(say.noRightsForLeavers());
        await checkIds(tx, viewer, unitsIn(given), unitsIn(person.grants ?? []));
        await tx.db
            .updateTable('employees')
            .set({ grants: json(grants) })
            .where('id', '=', id)
            .execute();
        await auditChanges(tx, viewer, [[person, { ...person, grants }]]);
    });
