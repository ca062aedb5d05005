import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { safeFileName } from '../../../rules/files.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { convert } from './convert.js';
import { identify } from './kinds.js';
import { fileById } from './queries.js';

async function fingerprint(path) {
    const hash = createHash('sha256');
    let head;
    let size = 0;
    for await (const chunk of createReadStream(path)) {
        head ??= chunk;
        size += chunk.length;
        hash.update(chunk);
    }
    return { head: head ?? Buffer.alloc(0), size, sha256: hash.digest('hex') };
}

export const keysOf = (variants) => Object.values(variants).map(({ key }) => key);

/**
 * Checks a scratch file by its bytes, converts it, makes it durable, and only then writes its row.
 * The file belongs to its uploader until a subject claims it.
 */
export function saveFile(ctx, viewer, { id, purpose, name, path }) {
    return ctx.scratch.use(async (newPath) => {
        const { head, size, sha256 } = await fingerprint(path);
        const type = await identify(head, purpose);
        const stored = await convert(ctx, { ...type, purpose, path, name: safeFileName(name) }, newPath);

        const variants = {};
        let isNamed = false;
        try {
            for (const [variant, source] of Object.entries(stored.paths)) {
                variants[variant] = {
                    key: randomUUID(),
                    size: source === path ? size : (await stat(source)).size,
                };
                await ctx.store.put(variants[variant].key, source);
            }
            const file = await ctx.transaction(async (tx) => {
                const owner = { uploaderId: viewer.id, sha256 };
                const fileId = await createOnce(tx, { table: 'files', id, owner }, (newId) =>
                    tx.db
                        .insertInto('files')
                        .values({
                            ...owner,
                            id: newId,
                            companyId: viewer.companyId,
                            purpose,
                            name: stored.name,
                            mime: stored.mime,
                            variants: json(variants),
                            facts: json({ kind: type.kind, ...stored.facts }),
                            createdAt: tx.now(),
                        })
                        .execute(),
                );
                const row = await fileById(tx, viewer, fileId);
                // From here the row may commit even if the reply is lost, so its bytes must stay.
                isNamed = row.variants.full.key === variants.full.key;
                return row;
            });
            return file;
        } finally {
            if (!isNamed) await Promise.all(keysOf(variants).map(ctx.store.remove));
        }
    });
}
