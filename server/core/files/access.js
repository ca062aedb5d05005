import { isStaff } from '../../../rules/roles.js';
import { canSeeSubject } from '../../platform/subjects.js';
import { fileById } from './queries.js';

export function mayUpload(viewer, purpose) {
    if (viewer.role === 'kiosk') return purpose === 'photo';
    return isStaff(viewer) || !['document', 'import'].includes(purpose);
}

/** The file, if the viewer may read it: their own unclaimed upload, or one whose subject they may see. */
export async function readableFile(ctx, viewer, id) {
    const file = await fileById(ctx, viewer, id);
    if (!file) return undefined;
    if (!file.subjectType) return file.uploaderId === viewer.id ? file : undefined;
    if (viewer.role === 'kiosk' && file.purpose !== 'photo') return undefined;
    return (await canSeeSubject(ctx, viewer, file.subjectType, file.subjectId)) ? file : undefined;
}
