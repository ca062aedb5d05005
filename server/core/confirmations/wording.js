const spelled = (day) => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** What HR asks of a reader, as a sentence. */
export function requestOf({ requiresAck, ackDueDay }) {
    if (!requiresAck) return 'Please read this.';
    return ackDueDay
        ? `Please read and confirm this by ${spelled(ackDueDay)}.`
        : 'Please read and confirm this.';
}

function directionsFor({ settings: { publicUrl }, registry }, subject, person) {
    const where = publicUrl
        ? `Open it in HR Hub: ${publicUrl}/app/${registry.subjects[subject.subjectType].table}/${subject.subjectId}`
        : 'Open the HR Hub app to read it.';
    const firstTime = 'You have not signed in yet. Use your invite code, or ask HR for a new one.';
    return person.status === 'invited' ? `${where}\n${firstTime}` : where;
}

/** The e-mail about a subject. It names the subject and holds none of its content, which stays behind sign-in. */
export const letterAbout = (ctx, subject, { person, company, isReminder }) => ({
    to: person.email,
    subject: `${isReminder ? 'Reminder' : 'Must read'}: ${subject.title}`,
    text: [
        `Hello ${person.fullName},`,
        `${company.name} has sent you “${subject.title}”. ${requestOf(subject)}`,
        directionsFor(ctx, subject, person),
    ].join('\n\n'),
});
