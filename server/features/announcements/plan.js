import { isEveryone } from '../../../rules/audiences.js';
import { isReleased } from '../../../rules/posts.js';
import { checkAudience, loadAudience, saveAudience } from '../../core/audiences/index.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { announces, hasEnded } from '../feed/index.js';
import { UNPINNED, planPin } from './pins.js';
import { goingOut } from './schedule.js';
import { planTranslations } from './translations.js';
import { say } from './wording.js';

const OWN_FIELDS = [
    'title',
    'translations',
    'language',
    'endsAt',
    'pinned',
    'pinnedUntil',
    'requiresAck',
    'ackDueDay',
    'mailing',
    'privateReplies',
    'urgent',
    'rollCall',
    'publishAt',
    'draft',
];

function checkKind(viewer, post, fields) {
    const usesThem =
        OWN_FIELDS.some((name) => fields[name]) ||
        Object.values(fields.audience).some(Boolean) ||
        fields.format === 'markdown' ||
        fields.commentsEnabled === false;
    if ((fields.isAnnouncement || usesThem) && !announces(viewer)) throw forbidden(say.notAllowed());
    if ((fields.isAnnouncement ?? post.isAnnouncement) !== post.isAnnouncement)
        throw invalid(say.kindIsFixed());
    if (usesThem && !post.isAnnouncement) throw invalid(say.needsKind());
}

/** A list that is not given stays. Clearing the last one leaves everyone, so that must be said in the spec's words. */
async function planAudience(tx, viewer, post, lists) {
    const before = await loadAudience(tx, post.audienceId);
    const audience = { ...before, ...lists };
    if (isEveryone(audience) && !isEveryone(before) && lists.deptIds !== null)
        throw invalid(say.wouldReachAll());
    await checkAudience(tx, viewer, 'announce', audience, before);
    return saveAudience(tx, audience);
}

function planState(tx, post, fields, isOut) {
    const { draft = post.state === 'draft', publishAt = post.publishAt } = fields;
    const isAhead = Boolean(publishAt) && publishAt > tx.now();
    if (isOut && (draft || isAhead)) throw conflict(say.alreadyOut());
    if (isOut) return {};
    if (draft) return { state: 'draft', publishAt };
    return { state: isAhead ? 'scheduled' : 'visible', publishAt };
}

/** What is out can be ended at once. Nothing goes out that has ended already. */
function planEnd(post, { endsAt = post.endsAt }, { state }, startsAt) {
    if (endsAt && endsAt <= startsAt && ['visible', 'scheduled'].includes(state))
        throw invalid(say.endsTooSoon());
    return endsAt;
}

/** The feed's `plan` hook: an announcement's format, translations, audience, schedule and pin. */
export async function planAnnouncement(tx, { viewer, post, before, fields }) {
    checkKind(viewer, post, fields);
    if (!post.isAnnouncement) return {};
    const audienceId = await planAudience(tx, viewer, post, fields.audience);
    const release = planState(tx, post, fields, Boolean(before) && isReleased(before));
    const startsAt = release.state === 'scheduled' ? release.publishAt : tx.now();
    const endsAt = planEnd(post, fields, release, startsAt);
    const pin = hasEnded(tx, { endsAt }) ? UNPINNED : await planPin(tx, post, fields, startsAt);
    const { format = post.format } = fields;
    return {
        audienceId,
        endsAt,
        format: format === 'plain' ? null : format,
        ...(await planTranslations(tx, post, fields)),
        commentsEnabled: fields.commentsEnabled ?? post.commentsEnabled,
        privateReplies: (fields.privateReplies ?? post.privateReplies) || null,
        mailing: fields.mailing === undefined ? post.mailing : fields.mailing,
        ...release,
        ...pin,
        ...(before && release.state === 'visible' && (await goingOut(tx, pin))),
    };
}
