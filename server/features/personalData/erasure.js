import { foldText } from '../../../rules/text.js';
import { aliasesOf, audit } from '../../core/audit/index.js';
import { lockRoster, personById } from '../../core/people/index.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { wordAll, wordFields } from '../../platform/wording.js';
import { erasers, shownHoldings } from './holdings.js';
import { stillRequiredOf } from './retention.js';
import { say } from './wording.js';

/** What erasing a person would take and leave, and what stands in its way. */
export async function previewErasure(ctx, viewer, id) {
    const person = await personById(ctx, viewer, id);
    const parts = [];
    for (const { title, rowsOf, isKept = false } of shownHoldings(ctx))
        parts.push({
            name: title(),
            isKept,
            count: await countOf(rowsOf(ctx, person, viewer).clearSelect()),
        });
    const required = await stillRequiredOf(ctx, viewer, person);
    const named = (rows) => wordFields(ctx, rows, ['name'], viewer.language);
    return {
        parts: await named(parts.filter(({ count }) => count > 0)),
        required: await named(required),
        isHeld: Boolean(person.heldAt),
        canErase: person.status === 'deactivated' && !person.heldAt && required.length === 0,
    };
}

async function checkErasable(tx, viewer, person) {
    if (person.status !== 'deactivated') throw conflict(say.deactivateFirst());
    if (person.heldAt) throw conflict(say.onHold());
    const names = (await stillRequiredOf(tx, viewer, person)).map(({ name }) => name);
    if (names.length > 0)
        throw conflict(say.stillRequired({ kinds: await wordAll(tx, names, viewer.language) }), 'retention');
}

/** In one transaction, so that a person is erased whole or not at all. A `fullName` that is given must be theirs. */
export const erasePerson = (ctx, viewer, id, { fullName }) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const person = await personById(tx, viewer, id);
        await checkErasable(tx, viewer, person);
        if (fullName !== undefined && foldText(fullName) !== foldText(person.fullName))
            throw invalid(say.otherName());
        const erasure = { person, actor: viewer, aliases: await aliasesOf(tx, person) };
        for (const { erase } of erasers(tx)) await erase(tx, erasure);
        await audit(tx, viewer, { action: 'person.erased', subjectId: id, summary: say.erased() });
        // Brings the daily rewrite of the database forward, since stale copies of rows last until then.
        await tx.enqueue('database.compact', {}, { key: 'database.compact' });
    });
