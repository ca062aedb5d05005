import { isStaff } from '../../../rules/roles.js';

function targetIsNotDeleted(eb) {
    const stateOf = (table) =>
        eb
            .selectFrom(`${table} as target`)
            .select('target.state')
            .whereRef('target.id', '=', 'moderationCases.targetId');
    return eb(eb.fn.coalesce(stateOf('posts'), stateOf('comments')), '!=', 'deleted');
}

/**
 * Who sees a case: HR, and the author once it has been hidden. Only HR is shown its reports.
 * It goes when its post or comment is deleted.
 */
export const caseVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('moderationCases.companyId', '=', viewer.companyId),
        targetIsNotDeleted(eb),
        ...(isStaff(viewer)
            ? []
            : [eb('moderationCases.authorId', '=', viewer.id), eb('moderationCases.wasHidden', '=', true)]),
    ]);
