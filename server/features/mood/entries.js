import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { later, shiftDay } from '../../../rules/days.js';
import { paginate } from '../../platform/database/paging.js';
import { invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { personById } from '../../core/people/index.js';
import { entryShownTo, isHiddenFrom, watchersOf } from './access.js';
import { countAnswer } from './answers.js';
import { companyToday, lockDay, responseCount } from './days.js';
import { say } from './wording.js';

/** How many days late a mood may arrive, from a phone that was offline. */
const MOOD_LATE_DAYS = 90;

const countSchema = z.object({ count: z.int() });

export async function listMoods(ctx, viewer, page) {
    const person = await personById(ctx, viewer, viewer.id);
    const entries = ctx.db.selectFrom('moodEntries').selectAll().where(entryShownTo(person));
    return paginate(entries, page, { by: { day: 'string' } });
}

function checkDay(day, today) {
    if (day > today) throw invalid(say.early());
    if (day < shiftDay(today, -MOOD_LATE_DAYS)) throw invalid(say.late({ days: MOOD_LATE_DAYS }));
}

/** Remembers a write. If the same one came before, gives the day on which it was saved. */
async function dayOfReplay(tx, viewer, { id, day, score, note, anonymous }, savedDay) {
    if (!id) return undefined;
    const key = tx.keys.sign('mood write', JSON.stringify([viewer.id, id, day, score, note, anonymous]));
    const first = await tx.db
        .selectFrom('moodWrites')
        .select('day')
        .where('key', '=', key)
        .executeTakeFirst();
    if (!first) await tx.db.insertInto('moodWrites').values({ key, day: savedDay }).execute();
    return first?.day;
}

/** When a mood was logged, by our clock. With `sentAt`, only its age is taken from the device, whose clock may be wrong. */
function loggedAtOf(now, { loggedAt = now, sentAt = now }) {
    const ageMs = Date.parse(sentAt) - Date.parse(loggedAt);
    return later(now, -Math.max(0, ageMs));
}

async function tellWatchers(tx, company) {
    const data = { count: await responseCount(tx, company) };
    emit(tx, { ...watchersOf(company.id), type: 'mood.updated', schema: countSchema, data });
}

/** The entry that a write leaves. It takes nothing from a hidden one. */
function entryAfter(tx, viewer, { id, day, score, note, anonymous, loggedAt }, earlier, isHidden) {
    const fresh = {
        id: id ?? randomUUID(),
        companyId: viewer.companyId,
        employeeId: viewer.id,
        // The day stays with the department of its first answer, so that moving someone moves no figure.
        departmentId: viewer.departmentId,
        day,
        // A hidden answer stays in the climate: replacing it there would show which note and score were its own.
        counts: !isHidden,
        createdAt: tx.now(),
    };
    return {
        ...(earlier && !isHidden ? earlier : fresh),
        score,
        note,
        anonymous,
        loggedAt,
        savedAt: tx.now(),
    };
}

/** Saves the one entry of a day. A replay, or a write older than the entry, changes nothing. */
export const saveMood = (ctx, viewer, body) =>
    ctx.transaction(async (tx) => {
        const { companyId, id: employeeId } = viewer;
        const company = await companyToday(tx, viewer);
        const meantDay = body.day ?? company.today;
        checkDay(meantDay, company.today);
        await lockDay(tx, { companyId, day: meantDay });
        const replayedDay = await dayOfReplay(tx, viewer, body, meantDay);
        const day = replayedDay ?? meantDay;
        const loggedAt = loggedAtOf(tx.now(), body);

        const earlier = await tx.db
            .selectFrom('moodEntries')
            .selectAll()
            .where((eb) => eb.and({ employeeId, day }))
            .executeTakeFirst();
        const isHidden = Boolean(earlier) && isHiddenFrom(await personById(tx, viewer, employeeId), earlier);
        const isLate = body.loggedAt && loggedAt < earlier?.loggedAt;
        if (!isHidden && (replayedDay || isLate)) return earlier;

        const entry = entryAfter(tx, viewer, { ...body, day, loggedAt }, earlier, isHidden);
        await tx.db
            .insertInto('moodEntries')
            .values(entry)
            .onConflict((clash) => clash.columns(['employeeId', 'day']).doUpdateSet(entry))
            .execute();
        if (entry.counts) await countAnswer(tx, entry, earlier);
        // An event for a change would tell HR the moment at which a note went, or who had answered before.
        if (!earlier && day === company.today) await tellWatchers(tx, company);
        return entry;
    });
