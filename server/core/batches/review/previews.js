import { hasAny } from '../../../platform/database/rows.js';
import { notFound } from '../../../platform/errors.js';
import { audit } from '../../audit/index.js';
import { entryVisibleTo } from '../access.js';
import { lines, say } from '../wording.js';

/** Runs whenever someone is handed a file that a batch keeps. */
export const notePreview =
    (kind) =>
    async (ctx, viewer, { id, subjectId, name }) => {
        const entry = ctx.db.selectFrom('batchEntries').where('fileId', '=', id);
        if (!(await hasAny(entry.where(entryVisibleTo(viewer, kind))))) throw notFound(say.fileGone());
        const summary = lines.opened({ item: kind.item, name });
        await ctx.transaction((tx) =>
            audit(tx, viewer, { action: `${kind.type}.opened`, subjectId, summary }),
        );
    };
