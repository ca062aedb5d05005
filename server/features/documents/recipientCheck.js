import { NAMES_ANOTHER } from '../../../rules/documents.js';
import { hasAny } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { namesAnother } from '../../core/batches/index.js';
import { peopleInScope } from '../../core/people/index.js';
import { say } from './wording.js';

/**
 * Stops a personal file that names another employee and not its recipient, until the sender confirms. It reads the
 * file, so call it outside a transaction. Resolves to whether such a file goes ahead.
 */
export async function checkRecipient(ctx, viewer, employeeId, { fileId, recipientConfirmed }) {
    if (!employeeId) return false;
    // Any other file is a repeat, or is refused when it is claimed.
    const upload = await ctx.db
        .selectFrom('files')
        .selectAll()
        .where((eb) => eb.and({ id: fileId, uploaderId: viewer.id, purpose: 'document' }))
        .where('subjectId', 'is', null)
        .executeTakeFirst();
    const other = upload && (await namesAnother(ctx, viewer, upload, employeeId));
    if (!other || recipientConfirmed) return Boolean(other);
    const mayKnow = await hasAny(
        peopleInScope(ctx, viewer, 'documents').where('employees.id', '=', other.person.id),
    );
    throw conflict(
        mayKnow ? say.namesColleague({ name: other.person.fullName, page: other.page }) : say.namesAnother(),
        NAMES_ANOTHER,
    );
}
