import { phrases } from '../../../rules/wording.js';
import { deleteFiles, deleteFilesOf } from '../files/index.js';
import { tellOfMany } from './events.js';

const say = phrases('personErasure', {
    title: 'Details and photo',
    groups: 'Groups',
    someone: 'an erased person',
});

const DETAILS = [
    'employeeNumber',
    'fullName',
    'email',
    'phone',
    'language',
    'role',
    'grants',
    'status',
    'leavingDay',
    'filesUntilDay',
];

export async function namesOfPeople(ctx, ids) {
    const people = await ctx.db
        .selectFrom('employees')
        .select(['id', 'fullName', 'erasedAt'])
        .where('id', 'in', ids)
        .execute();
    return people.map(({ id, fullName, erasedAt }) => ({ id, name: erasedAt ? say.someone() : fullName }));
}

/** The row stays, so that the record, and whatever they wrote for the company, still has someone to point to. */
const anonymousRow = (tx, { id }) => ({
    ...Object.fromEntries(
        [
            'email',
            'phone',
            'language',
            'deviceLanguage',
            'photoFileId',
            'passwordHash',
            'grants',
            'leavingDay',
            'filesUntilDay',
            'departmentId',
            'siteId',
        ].map((column) => [column, null]),
    ),
    fullName: '—',
    sortName: '',
    searchText: '',
    employeeNumber: `#${id.slice(0, 13)}`,
    numberKey: `#${id.slice(0, 13)}`,
    role: 'employee',
    erasedAt: tx.now(),
});

/** A roster or a table of amounts that was uploaded and is waiting to be swept may have anyone in it. */
async function deleteLooseUploads(tx, { id, companyId }) {
    const files = await tx.db
        .selectFrom('files')
        .select('id')
        .where('subjectId', 'is', null)
        .where('companyId', '=', companyId)
        .where((eb) => eb('uploaderId', '=', id).or('purpose', '=', 'import'))
        .execute();
    await deleteFiles(
        tx,
        files.map((file) => file.id),
    );
}

export const holdings = {
    profile: {
        title: say.title,
        isErasedLast: true,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('employees')
                .leftJoin('departments', 'departments.id', 'departmentId')
                .leftJoin('sites', 'sites.id', 'siteId')
                .select([
                    'createdAt as at',
                    'fullName as text',
                    ...DETAILS,
                    'departments.name as department',
                    'sites.name as site',
                ])
                .where('employees.id', '=', id),
        filesOf: (ctx, { photoFileId }) => (photoFileId ? [{ fileId: photoFileId, name: 'photo.jpg' }] : []),
        async erase(tx, { person }) {
            await deleteFilesOf(tx, 'person', person.id);
            await deleteLooseUploads(tx, person);
            for (const table of ['groupMembers', 'invites', 'sessions', 'presence'])
                await tx.db.deleteFrom(table).where('employeeId', '=', person.id).execute();
            await tx.db
                .updateTable('employees')
                .set(anonymousRow(tx, person))
                .where('id', '=', person.id)
                .execute();
            tellOfMany(tx, person);
        },
    },
    groups: {
        title: say.groups,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('groupMembers')
                .innerJoin('groups', 'groups.id', 'groupId')
                .select('name as text')
                .where('employeeId', '=', id),
    },
};
