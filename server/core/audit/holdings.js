import { phrases } from '../../../rules/wording.js';
import { mentionsAny } from '../../platform/database/mentions.js';
import { inChunks, json } from '../../platform/database/rows.js';

const say = phrases('auditErasure', {
    title: 'Changes to the account',
    blanked: 'The details of this line have been erased.',
});

// Most lines look names up when they are read. These hold them: changes of them, and sentences stored as text.
const NAMING_ACTIONS = ['person.name', 'person.number', 'person.email'];
const isSentence = (ctx) => mentionsAny(ctx, 'summary', ['text.verbatim', 'text.around']);

const blank = (tx) => tx.db.updateTable('auditEntries').set({ summary: json(say.blanked()) });

/** Blanks the lines about these subjects that hold their titles. */
export async function forgetInAudit(tx, subjectIds) {
    for (const ids of inChunks(subjectIds))
        await blank(tx).where('subjectId', 'in', ids).where(isSentence(tx)).execute();
}

const linesAbout = (ctx, { companyId, id }) =>
    ctx.db.selectFrom('auditEntries').where((eb) => eb.and({ companyId, topic: 'people', subjectId: id }));

/** The names and addresses that a person has had. */
export async function aliasesOf(ctx, person) {
    const changes = linesAbout(ctx, person)
        .select('summary')
        .where('action', 'in', ['person.name', 'person.email']);
    const earlier = (await changes.execute()).map(({ summary }) => summary.params.from);
    return [...new Set([person.fullName, person.email, ...earlier])].filter(
        (alias) => typeof alias === 'string',
    );
}

export const holdings = {
    accountChanges: {
        title: say.title,
        rowsOf: (ctx, person) =>
            linesAbout(ctx, person).select(['createdAt as at', 'action', 'summary as text']),
        async erase(tx, { person, aliases }) {
            const ours = blank(tx).where('companyId', '=', person.companyId);
            const colleagues = tx.db.selectFrom('employees').select('id').where('id', '!=', person.id);
            await ours
                .where('subjectId', '=', person.id)
                .where((eb) => eb('action', 'in', NAMING_ACTIONS).or(isSentence(tx)(eb)))
                .execute();
            await ours
                .where(mentionsAny(tx, 'summary', aliases))
                .where((eb) => eb('subjectId', 'is', null).or('subjectId', 'not in', colleagues))
                .execute();
            await ours
                .where(isSentence(tx))
                .where(mentionsAny(tx, 'summary', [person.id]))
                .execute();
        },
    },
};
