import { sql } from 'kysely';
import { subjectIsVisible } from '../../platform/subjects.js';

const HAS_LEFT = sql`case when recipient.status = 'left' then 1 else 0 end`;

const column = (name) => sql.ref(`recipient.${name}`);

// Access rules branch only on a viewer's rights, so one query judges everyone who has the same ones.
const viewerWith = ({ role, grants, hasLeft }) => ({
    role: hasLeft ? 'leaver' : role,
    grants,
    ...Object.fromEntries(['id', 'companyId', 'departmentId', 'siteId'].map((name) => [name, column(name)])),
});

/**
 * The one gate for whatever leaves the server unasked: the rows of `query` whose recipient can still sign in and
 * may see their subject now. `table` has `subjectType` and `subjectId`, and `recipientColumn` names the person.
 */
export async function deliverable(ctx, query, table, recipientColumn) {
    const current = query
        .innerJoin('employees as recipient', 'recipient.id', recipientColumn)
        .where('recipient.status', '!=', 'deactivated');
    const kinds = await current
        .clearSelect()
        .select(['recipient.role', 'recipient.grants', HAS_LEFT.as('hasLeft'), `${table}.subjectType`])
        .distinct()
        .execute();
    const rows = [];
    for (const { subjectType, ...rights } of kinds) {
        const alike = current
            .select('recipient.grants as recipientGrants')
            .where('recipient.role', '=', rights.role)
            .where('recipient.status', rights.hasLeft ? '=' : '!=', 'left')
            .where('recipient.grants', rights.grants ? 'is not' : 'is', null)
            .where(subjectIsVisible(ctx, viewerWith(rights), table, [subjectType]));
        const grants = JSON.stringify(rights.grants);
        rows.push(...(await alike.execute()).filter((row) => JSON.stringify(row.recipientGrants) === grants));
    }
    return rows;
}
