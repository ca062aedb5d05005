import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { MOST_ZOOM, squareOf } from '../../../rules/photos.js';
import { found } from '../../platform/errors.js';
import { claimFiles, deleteFiles, ownUpload, saveFile } from '../files/index.js';
import { tellOfPerson } from './events.js';
import { auditPerson } from './history.js';
import { lockRoster, readPerson } from './queries.js';
import { say } from './wording.js';

const share = z.number().min(0).max(1);

export const photoSchema = z.object({
    fileId: idField,
    crop: z.object({ x: share, y: share, zoom: z.number().min(1).max(MOST_ZOOM) }).nullish(),
});

const cropWorker = new URL('./crop.worker.js', import.meta.url);

/** Saves the square that a crop cuts from an upload, as another upload. */
async function cutOut(ctx, viewer, fileId, crop) {
    const { name, facts, variants } = await ownUpload(ctx, viewer, fileId, ['photo']);
    return ctx.scratch.use(async (newPath) => {
        const [target, square] = [newPath(), squareOf(facts, crop)];
        await ctx.store.withPath(variants.full.key, (path) =>
            ctx.workers.run(cropWorker, 'cutSquare', { path, target, square }),
        );
        return (await saveFile(ctx, viewer, { purpose: 'photo', name, path: target })).id;
    });
}

/** Makes the viewer's upload a current employee's photo, and deletes the one before. */
export async function setPhoto(ctx, viewer, id, { fileId, crop }) {
    const photoFileId = crop ? await cutOut(ctx, viewer, fileId, crop) : fileId;
    return ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const person = await readPerson(tx, viewer, id);
        found(!person.former, say.gone());
        if (person.photoFileId === photoFileId) return person;
        const claim = { purposes: ['photo'], subjectType: 'person', subjectId: id };
        await claimFiles(tx, viewer, [photoFileId], claim);
        await tx.db.updateTable('employees').set({ photoFileId }).where('id', '=', id).execute();
        await deleteFiles(tx, [person.photoFileId, crop && fileId].filter(Boolean));
        if (viewer.id !== id) await auditPerson(tx, viewer, person, 'photo', say.photoReplaced);
        return tellOfPerson(tx, viewer, id);
    });
}
