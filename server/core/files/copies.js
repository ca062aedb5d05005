import { buffer } from 'node:stream/consumers';
import { saveUploads } from './save.js';

/** Makes the viewer an upload of their own from each of these files, which they may read. Returns the new ids. */
export async function copyFiles(ctx, viewer, ids) {
    const copyIds = [];
    // One at a time, so that at most one video is in memory.
    for (const id of ids) {
        const file = await ctx.db
            .selectFrom('files')
            .selectAll()
            .where('id', '=', id)
            .executeTakeFirstOrThrow();
        const sources = {};
        for (const [variant, { key, size }] of Object.entries(file.variants))
            sources[variant] = { size, bytes: await buffer(await ctx.store.read(key)) };
        const [copy] = await saveUploads(ctx, viewer, [{ ...file, id: undefined, sources }]);
        copyIds.push(copy.id);
    }
    return copyIds;
}
