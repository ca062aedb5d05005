import { inChunks } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { checkIds } from '../audiences/index.js';
import { peopleMoved, tellOfMany, tellOfRoster } from './events.js';
import { auditChanges } from './history.js';
import { lockRoster } from './queries.js';
import { say } from './wording.js';

/** Refuses a department, site or group that is not the company's. */
export const checkPlace = (tx, viewer, { departmentId, siteId, groupIds }) =>
    checkIds(tx, viewer, { deptIds: departmentId && [departmentId], siteIds: siteId && [siteId], groupIds });

/** Makes each of these people a member of their `groupIds`. */
export async function joinGroups(tx, people) {
    const rows = people.flatMap(({ id, groupIds = [] }) =>
        groupIds.map((groupId) => ({ employeeId: id, groupId })),
    );
    for (const chunk of inChunks(rows))
        await tx.db
            .insertInto('groupMembers')
            .values(chunk)
            .onConflict((clash) => clash.doNothing())
            .execute();
}

export async function setGroups(tx, id, groupIds) {
    await tx.db.deleteFrom('groupMembers').where('employeeId', '=', id).execute();
    await joinGroups(tx, [{ id, groupIds }]);
}

/** Changes the department, site or groups of many people at once. */
export const movePeople = (ctx, viewer, { ids, addGroupIds = [], removeGroupIds = [], ...place }) =>
    ctx.transaction(async (tx) => {
        if (addGroupIds.some((id) => removeGroupIds.includes(id))) throw invalid(say.addedAndRemoved());
        await lockRoster(tx, viewer);
        await checkPlace(tx, viewer, { ...place, groupIds: [...addGroupIds, ...removeGroupIds] });
        await checkIds(tx, viewer, { employeeIds: ids });
        if (ids.length === 0) return;
        if (Object.keys(place).length > 0) {
            const people = await tx.db.selectFrom('employees').selectAll().where('id', 'in', ids).execute();
            await auditChanges(
                tx,
                viewer,
                people.map((before) => [before, { ...before, ...place }]),
            );
            await tx.db.updateTable('employees').set(place).where('id', 'in', ids).execute();
        }
        if (removeGroupIds.length > 0)
            await tx.db
                .deleteFrom('groupMembers')
                .where('employeeId', 'in', ids)
                .where('groupId', 'in', removeGroupIds)
                .execute();
        await joinGroups(
            tx,
            ids.map((id) => ({ id, groupIds: addGroupIds })),
        );
        await peopleMoved(tx, viewer, ids);
        ('departmentId' in place ? tellOfMany : tellOfRoster)(tx, viewer);
    });
