const isSame = (eb, columns) =>
    eb.and(columns.map((name) => eb(`moodEntries.${name}`, '=', eb.ref(`climateAnswers.${name}`))));

/** Answers that still hold an anonymous note which their writer has since removed, changed or signed. */
const replacedNotes = (db) =>
    db
        .selectFrom('climateAnswers')
        .innerJoin('moodEntries', (join) => join.on((eb) => isSame(eb, ['employeeId', 'day'])))
        .selectAll('climateAnswers')
        .select(['moodEntries.anonymous', 'moodEntries.note as noteNow'])
        .where('moodEntries.counts', '=', true)
        .where('climateAnswers.note', 'is not', null)
        .where((eb) =>
            eb('moodEntries.anonymous', '=', false).or(
                'moodEntries.note',
                'is distinct from',
                eb.ref('climateAnswers.note'),
            ),
        )
        .orderBy('climateAnswers.revision')
        .execute();

async function eraseNote(db, { companyId, day, employeeId, revision, note, anonymous, noteNow }) {
    const onDay = (eb) => eb.and({ companyId, day });
    const { showings, notes } = await db
        .selectFrom('climateDays')
        .selectAll()
        .where(onDay)
        .executeTakeFirst();
    const shown = await db
        .selectFrom('climateAnswers')
        .select((eb) => eb.fn.max('revision').as('revision'))
        .where((eb) => eb.and({ companyId, day, employeeId }))
        .where('revision', '<=', showings?.notes.at(-1) ?? 0)
        .executeTakeFirst();
    await db
        .updateTable('climateAnswers')
        .set({ note: null })
        .where((eb) => eb.and({ companyId, day, employeeId, revision }))
        .execute();
    if (shown.revision !== revision) return;
    const isSigned = !anonymous && noteNow !== null;
    const change = isSigned
        ? { showings: JSON.stringify({ ...showings, keptNotes: [...(showings.keptNotes ?? []), note] }) }
        : { notes: JSON.stringify(notes.filter((each, at) => at !== notes.indexOf(note))) };
    await db.updateTable('climateDays').set(change).where(onDay).execute();
}

export async function up({ db, column }) {
    await column('climateDays', 'openedRevision', 'integer null');
    for (const answer of await replacedNotes(db)) await eraseNote(db, answer);
}
