import { phrases } from '../../../rules/wording.js';
import { json } from '../../platform/database/rows.js';
import { entryShownTo } from './access.js';
import { lockDay, onDay, readDay } from './days.js';

const say = phrases('moodErasure', { title: 'Moods' });

/** If one note went from a day that HR has read, HR would learn whose it was. So that day's notes all go. */
async function dropNotesOf(tx, companyDay, note) {
    await lockDay(tx, companyDay);
    const { notes, showings } = await readDay(tx, companyDay, ['notes', 'showings']);
    if (!notes?.includes(note)) return;
    const emptied = { notes: json([]), showings: json({ ...showings, keptNotes: [] }) };
    await tx.db.updateTable('climateDays').set(emptied).where(onDay(companyDay)).execute();
    await tx.db.updateTable('climateAnswers').set({ note: null }).where(onDay(companyDay)).execute();
}

export const holdings = {
    moods: {
        title: say.title,
        rowsOf: (ctx, person, viewer) =>
            ctx.db
                .selectFrom('moodEntries')
                .select(['day as at', 'note as text', 'score', 'anonymous'])
                .where(entryShownTo(person))
                .$if(viewer.id !== person.id, (entries) => entries.where('anonymous', '=', false)),
        // Their scores stay in the climate, so that no past figure moves.
        async erase(tx, { person: { id, companyId } }) {
            const own = (eb) => eb.and({ companyId, employeeId: id }).and('note', 'is not', null);
            for (const { day, note } of await tx.db
                .selectFrom('climateAnswers')
                .select(['day', 'note'])
                .where(own)
                .execute())
                await dropNotesOf(tx, { companyId, day }, note);
            await tx.db.updateTable('climateAnswers').set({ note: null }).where(own).execute();
            await tx.db.deleteFrom('moodEntries').where('employeeId', '=', id).execute();
        },
    },
};
