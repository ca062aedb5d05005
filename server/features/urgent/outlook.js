import { peopleIn } from '../../core/audiences/index.js';
import { countConnected } from '../../core/live/index.js';
import { inScope } from '../../core/permissions/index.js';

// Below this, a count would say who is in the app at this moment.
const FEWEST_COUNTED = 5;

/** How many of the viewer's people in an audience an urgent notice would reach at once. */
export async function readOutlook(ctx, viewer, audience) {
    const people = await peopleIn(ctx, viewer.companyId, audience)
        .where(inScope(viewer, 'announce'))
        .where('employees.id', '!=', viewer.id)
        .select(['employees.id', 'email', 'status'])
        .execute();
    const ids = people.filter(({ status }) => status === 'active').map(({ id }) => id);
    return {
        people: people.length,
        connected: ids.length < FEWEST_COUNTED ? null : await countConnected(ctx, viewer.companyId, ids),
        withAddress: people.filter(({ email }) => email).length,
        sendsMail: Boolean(ctx.mail),
    };
}
