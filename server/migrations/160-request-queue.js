const LETTERS_WITHOUT_MARKS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

const searchTitleOf = (title) =>
    title
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]|\p{Dash}/gu, '')
        .replace(/[ßøłđæœıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter])
        .normalize('NFC');

const entriesOf = (eb) => eb.selectFrom('requestEvents').whereRef('requestId', '=', 'requests.id');

const CLOSED = ['done', 'cancelled'];
const DECISIONS = ['approved', 'rejected'];

const outcome = (eb) =>
    entriesOf(eb).select('requestEvents.status').where('requestEvents.status', 'in', DECISIONS);

/** Whether the last word, be it the request, a message or a decision, was the employee's. */
const employeeSpokeLast = (eb) =>
    eb(
        'employeeId',
        '=',
        entriesOf(eb)
            .select('authorId')
            .where((inner) =>
                inner('kind', '=', 'message').or('requestEvents.status', 'in', ['open', ...DECISIONS]),
            )
            .orderBy('requestEvents.seq', 'desc')
            .limit(1),
    );

export async function up({ db, column, index }) {
    await column('requests', 'outcome', 'key null');
    await column('requests', 'waitingOnHr', 'boolean null');
    await column('requests', 'searchTitle', 'text null');
    await column('requestEvents', 'files', 'json null');

    await db.updateTable('requests').set({ outcome, waitingOnHr: false }).execute();
    await db
        .updateTable('requests')
        .set({ waitingOnHr: true })
        .where('status', 'not in', CLOSED)
        .where((eb) => eb('status', '=', 'open').or(employeeSpokeLast(eb)))
        .execute();
    const outOfHr = db
        .selectFrom('employees')
        .select('id')
        .where((eb) => eb('role', '=', 'employee').or('status', '=', 'deactivated'));
    await db
        .updateTable('requests')
        .set({ assigneeId: null, waitingOnHr: true })
        .where('status', 'not in', CLOSED)
        .where('assigneeId', 'in', outOfHr)
        .execute();
    for (const { id, title } of await db.selectFrom('requests').select(['id', 'title']).execute())
        await db
            .updateTable('requests')
            .set({ searchTitle: searchTitleOf(title) })
            .where('id', '=', id)
            .execute();

    await index('requests', ['companyId', 'outcome', 'seq']);
    await index('requests', ['companyId', 'assigneeId', 'seq']);
    await index('requests', ['companyId', 'waitingOnHr', 'seq']);
}
