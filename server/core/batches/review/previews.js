import { found } from '../../../platform/errors.js';
import { audit } from '../../audit/index.js';
import { entryVisibleTo } from '../access.js';
import { nameOf } from '../entries.js';
import { lines, say } from '../wording.js';

/** Runs whenever someone is handed a file that a batch keeps. */
export const notePreview =
    (kind) =>
    async (ctx, viewer, { id, subjectId }) => {
        const entry = await ctx.db
            .selectFrom('batchEntries')
            .select(['batchId', 'position'])
            .where('fileId', '=', id)
            .where(entryVisibleTo(viewer, kind))
            .executeTakeFirst();
        const summary = lines.opened({ item: kind.item, name: nameOf(found(entry, say.fileGone())) });
        await ctx.transaction((tx) =>
            audit(tx, viewer, { action: `${kind.type}.opened`, subjectId, summary }),
        );
    };
