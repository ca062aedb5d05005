import { sql } from 'kysely';
import { dayIn } from '../../../rules/days.js';
import { MOST_PINS, isReleased } from '../../../rules/posts.js';
import { isStaff } from '../../../rules/roles.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { checkDepartments, companyOf } from '../../core/people/index.js';
import { attachFiles } from './attach.js';

const ANNOUNCEMENT_FIELDS = [
    'title',
    'audienceDeptIds',
    'pinned',
    'pinnedUntil',
    'requiresAck',
    'ackDueDay',
    'publishAt',
    'draft',
];

function checkKind(viewer, post, fields) {
    const usesThem = ANNOUNCEMENT_FIELDS.some((name) => fields[name]) || fields.commentsEnabled === false;
    if ((fields.isAnnouncement || usesThem) && !isStaff(viewer))
        throw forbidden('Only HR can publish announcements.');
    if ((fields.isAnnouncement ?? post.isAnnouncement) !== post.isAnnouncement)
        throw invalid('A post cannot become an announcement, nor the other way round.');
    if (usesThem && !post.isAnnouncement)
        throw invalid(
            'Only an announcement can have a title, an audience, a pin or a schedule. Set isAnnouncement.',
        );
}

function planState(tx, post, fields, isOut) {
    const { draft = post.state === 'draft', publishAt = post.publishAt } = fields;
    const isAhead = Boolean(publishAt) && publishAt > tx.now();
    if (isOut && (draft || isAhead)) throw conflict('This announcement has already gone out.');
    if (isOut) return {};
    if (draft) return { state: 'draft', publishAt };
    return { state: isAhead ? 'scheduled' : 'visible', publishAt };
}

async function newPinOrder(tx, { companyId }) {
    await tx.lock(`pins:${companyId}`);
    const pins = tx.db
        .selectFrom('posts')
        .where('companyId', '=', companyId)
        .where(sql`"pinOrder" is not null`);
    if ((await countOf(pins)) >= MOST_PINS)
        throw conflict(`At most ${MOST_PINS} announcements can be pinned. Unpin one first.`);
    return tx.nextSeq();
}

async function planPin(tx, post, fields, startsAt) {
    const { pinned = Boolean(fields.pinnedUntil) || post.pinOrder !== null, pinnedUntil = post.pinnedUntil } =
        fields;
    if (!pinned) return { pinOrder: null, pinnedUntil: null };
    if ((fields.pinnedUntil || fields.publishAt) && pinnedUntil && pinnedUntil <= startsAt)
        throw invalid('The pin must end in the future, and after the announcement goes out.');
    return { pinOrder: post.pinOrder ?? (await newPinOrder(tx, post)), pinnedUntil };
}

async function planConfirmation(tx, viewer, post, fields, startsAt) {
    const { requiresAck = post.requiresAck, ackDueDay = post.ackDueDay } = fields;
    if (!requiresAck && fields.ackDueDay) throw invalid('Only a must-read can have a due date.');
    if (!requiresAck) return { requiresAck, ackDueDay: null };
    const isNewDate = ackDueDay !== post.ackDueDay || !isReleased(post);
    if (ackDueDay && isNewDate && ackDueDay < dayIn((await companyOf(tx, viewer)).timeZone, startsAt))
        throw invalid('The due date cannot be in the past, or before the announcement goes out.');
    return { requiresAck, ackDueDay };
}

/**
 * Checks what a caller asks of a post, and returns the columns that follow from it. A field that is not
 * named keeps its value, so nothing widens an audience unasked. `isOut` says whether readers have had it.
 */
export async function planPost(tx, viewer, post, fields, isOut) {
    checkKind(viewer, post, fields);
    const {
        text = post.text,
        title = post.title,
        audienceDeptIds = post.audienceDeptIds,
        commentsEnabled = post.commentsEnabled,
    } = fields;
    const files = fields.fileIds ? await attachFiles(tx, viewer, post, fields.fileIds) : post.files;
    if (!post.isAnnouncement) return { text, title, files };

    // A department that has since been removed may stay in the audience, where it names no one.
    await checkDepartments(
        tx,
        viewer,
        audienceDeptIds?.filter((id) => !post.audienceDeptIds?.includes(id)),
    );
    const release = planState(tx, post, fields, isOut);
    const startsAt = release.state === 'scheduled' ? release.publishAt : tx.now();
    return {
        text,
        title,
        files,
        audienceDeptIds,
        commentsEnabled,
        ...release,
        ...(await planPin(tx, post, fields, startsAt)),
        ...(await planConfirmation(tx, viewer, post, fields, startsAt)),
    };
}
