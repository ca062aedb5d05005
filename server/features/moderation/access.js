import { moderates } from '../feed/index.js';

/** Who sees a case: the moderators, and the author once it has been hidden. Only moderators are shown its reports. */
export const caseVisibleTo = (ctx, viewer) => (eb) =>
    eb.and({
        'moderationCases.companyId': viewer.companyId,
        ...(!moderates(viewer) && {
            'moderationCases.authorId': viewer.id,
            'moderationCases.wasHidden': true,
        }),
    });
