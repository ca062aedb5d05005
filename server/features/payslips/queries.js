import { safeFileName } from '../../../rules/files.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countAll } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { payslipManagedBy, payslipVisibleTo } from './access.js';
import { payslipView, withNetAmount } from './views.js';
import { say, titleOf } from './wording.js';

const NEWEST_FIRST = { 'payslips.year': 'number', 'payslips.month': 'number', 'payslips.seq': 'number' };

/** Before any access rule. */
export const livePayslips = (ctx) => ctx.db.selectFrom('payslips').where('recalledAt', 'is', null);

/** Full names by employee id. */
export async function namesOf(ctx, ids) {
    const people = await ctx.db
        .selectFrom('employees')
        .select(['id', 'fullName'])
        .where('id', 'in', ids)
        .execute();
    return new Map(people.map(({ id, fullName }) => [id, fullName]));
}

/** Each person who has opened a payslip's last file, with the first time that they did. */
export const openersOf = (ctx, { fileId }) =>
    ctx.db
        .selectFrom('opens')
        .innerJoin('employees', 'employees.id', 'openerId')
        .select(({ fn }) => ['openerId as employeeId', 'fullName', fn.min('openedAt').as('openedAt')])
        .where('fileId', '=', fileId)
        .groupBy(['openerId', 'fullName'])
        .orderBy('openedAt')
        .execute();

const payslipsFor = (ctx, viewer) => ctx.db.selectFrom('payslips').where(payslipVisibleTo(ctx, viewer));

const withRights = (viewer) => (payslips) =>
    payslips.selectAll('payslips').select((eb) => payslipManagedBy(viewer)(eb).as('isManaged'));

export const payslipById = async (ctx, viewer, id) =>
    found(
        await payslipsFor(ctx, viewer).$call(withRights(viewer)).where('id', '=', id).executeTakeFirst(),
        say.gone(),
    );

/** A payslip that the viewer has the right over, recalled or not. */
export async function managedPayslip(ctx, viewer, id) {
    const managed = ctx.db.selectFrom('payslips').selectAll().where(payslipManagedBy(viewer));
    return found(await managed.where('id', '=', id).executeTakeFirst(), say.gone());
}

/** The file whose opens are a payslip's history. Those who manage it keep that after a recall. */
export async function lastFileOf(ctx, viewer, id) {
    const known = ctx.db
        .selectFrom('payslips')
        .select('fileId')
        .where((eb) => eb.or([payslipVisibleTo(ctx, viewer)(eb), payslipManagedBy(viewer)(eb)]));
    return found(await known.where('id', '=', id).executeTakeFirst(), say.gone()).fileId;
}

export async function titlesOf(ctx, ids) {
    const payslips = ctx.db.selectFrom('payslips').select(['id', 'year', 'month', 'label']);
    return (await payslips.where('id', 'in', ids).execute()).map((row) => ({
        id: row.id,
        title: titleOf(row),
    }));
}

/** One person's payslips, newest month first, with the total of the known amounts for each year. */
export async function listPayslips(ctx, viewer, { employeeId = viewer.id, ...page }) {
    const theirs = payslipsFor(ctx, viewer).where('employeeId', '=', employeeId);
    const years = await theirs
        .select(({ fn }) => [fn.sum('netMinor').as('netMinor'), fn.count('netMinor').as('knownCount')])
        .select(['year', 'currency', countAll])
        .groupBy(['year', 'currency'])
        .orderBy('year', 'desc')
        .execute();
    return {
        ...mapPage(await paginate(theirs.$call(withRights(viewer)), page, { by: NEWEST_FIRST }), payslipView),
        years: years.map(withNetAmount),
    };
}

/** "Payslip 2025-04 Bonus Sofia Almeida.pdf". */
export const fileNameOf = ({ year, month, label, fullName }) =>
    safeFileName(`Payslip ${year}-${String(month).padStart(2, '0')} ${label ?? ''} ${fullName}.pdf`);

/** An employee's payslips that the viewer may see, oldest first, as `{ id, fileId, name }`. `year` is optional. */
export async function payslipFilesOf(ctx, viewer, employeeId, year) {
    const rows = await payslipsFor(ctx, viewer)
        .innerJoin('employees', 'employees.id', 'payslips.employeeId')
        .select(['payslips.id', 'fileId', 'year', 'month', 'label', 'fullName'])
        .where((eb) => eb.and({ employeeId, year }))
        .orderBy('year')
        .orderBy('month')
        .orderBy('seq')
        .execute();
    return rows.map((row) => ({ id: row.id, fileId: row.fileId, name: fileNameOf(row) }));
}
