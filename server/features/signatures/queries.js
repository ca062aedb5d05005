import { mapPage, paginate } from '../../platform/database/paging.js';
import { found } from '../../platform/errors.js';
import { withColleague } from '../../core/people/index.js';
import { managedBy, signatureVisibleTo } from './access.js';
import { signatureView } from './views.js';
import { say } from './wording.js';

/*
 * A row of `signatures` is one mark on one version of a document, for its holder `employeeId`. Its `kind` is `signed` or
 * `declined`, which are the holder's answer, or `countersigned`, which is HR's on top of a signed one.
 */

const isAnswer = (eb) => eb('signatures.kind', '!=', 'countersigned');

/** The answers that the viewer may see, each with its countersignature. */
const answersFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('signatures')
        .leftJoin('signatures as counter', (join) =>
            ['documentId', 'employeeId', 'version']
                .reduce((on, name) => on.onRef(`counter.${name}`, '=', `signatures.${name}`), join)
                .on('counter.kind', '=', 'countersigned'),
        )
        .leftJoin('employees as countersigner', 'countersigner.id', 'counter.authorId')
        .where(isAnswer)
        .where(signatureVisibleTo(ctx, viewer))
        .selectAll('signatures')
        .select(['counter.createdAt as countersignedAt', 'counter.signedFileId as countersignedFileId'])
        .select('countersigner.fullName as countersignerName')
        .select((eb) => managedBy(viewer)(eb).as('isManaged'))
        .$call(withColleague('signatures.employeeId', 'employee'));

export const answerById = async (ctx, viewer, id) =>
    found(await answersFor(ctx, viewer).where('signatures.id', '=', id).executeTakeFirst(), say.gone());

export const ownAnswer = (ctx, viewer, documentId, version) =>
    answersFor(ctx, viewer)
        .where('signatures.documentId', '=', documentId)
        .where('signatures.employeeId', '=', viewer.id)
        .where('signatures.version', '=', version)
        .executeTakeFirst();

const STATES = {
    declined: (eb) => eb('signatures.kind', '=', 'declined'),
    signed: (eb) => eb('signatures.kind', '=', 'signed').and('counter.id', 'is', null),
    countersigned: (eb) => eb('counter.id', 'is not', null),
};

export async function listAnswers(ctx, viewer, documentId, { employeeId, state, ...page }) {
    const answers = answersFor(ctx, viewer)
        .where('signatures.documentId', '=', documentId)
        .$if(Boolean(employeeId), (all) => all.where('signatures.employeeId', '=', employeeId))
        .$if(Boolean(state), (all) => all.where(STATES[state]));
    const rows = await paginate(answers, page, { by: { 'signatures.seq': 'number' } });
    return mapPage(rows, (row) => signatureView(ctx, viewer, row));
}

/** For a person's ZIP: the fullest sealed copy of all that they signed. */
export async function signedEntries(ctx, viewer, person) {
    const signed = await answersFor(ctx, viewer)
        .innerJoin('files', 'files.id', 'signatures.signedFileId')
        .select('files.name as fileName')
        .where('signatures.employeeId', '=', person.id)
        .orderBy('signatures.seq')
        .execute();
    return signed.map((row) => ({
        fileId: row.countersignedFileId ?? row.signedFileId,
        name: row.fileName,
        folder: say.folder(),
    }));
}

/** What a document was called when its holder answered. */
export async function titleAsAnswered(ctx, { documentId, version, employeeId, kind }) {
    const line = ctx.db
        .selectFrom('recordLines')
        .select('contentHash')
        .where((eb) => eb.and({ subjectId: documentId, version, employeeId, kind }));
    const versions = ctx.db.selectFrom('subjectVersions').select('title').where('subjectId', '=', documentId);
    return (await versions.where('contentHash', 'in', line).executeTakeFirstOrThrow()).title;
}
