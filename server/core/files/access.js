import { canSeeSubject } from '../../platform/subjects.js';
import { ANY_SCOPE, can } from '../permissions/index.js';
import { fileById } from './queries.js';

const RIGHTS_TO_UPLOAD = {
    document: ['announce', 'documents', 'payslips'],
    import: ['documents', 'payslips', 'people'],
};

export const needsRight = (purpose) => purpose in RIGHTS_TO_UPLOAD;

export function mayUpload(viewer, purpose) {
    if (viewer.role === 'kiosk') return purpose === 'photo';
    return !needsRight(purpose) || RIGHTS_TO_UPLOAD[purpose].some((right) => can(viewer, right, ANY_SCOPE));
}

/** The file, if the viewer may read it: their own unclaimed upload, or one whose subject they may see. */
export async function readableFile(ctx, viewer, id) {
    const file = await fileById(ctx, viewer, id);
    if (!file) return undefined;
    if (!file.subjectType) return file.uploaderId === viewer.id ? file : undefined;
    if (viewer.role === 'kiosk' && file.purpose !== 'photo') return undefined;
    return (await canSeeSubject(ctx, viewer, file.subjectType, file.subjectId)) ? file : undefined;
}
