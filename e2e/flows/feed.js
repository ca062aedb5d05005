/** Publishes a pinned announcement to one department. */
export async function announce(hr, { text, department }) {
    await hr.tab('Feed');
    await hr.press('New post');
    await hr.fill({ Message: text });
    for (const choice of ['Announcement', 'Pin to the top', 'Departments', department])
        await hr.choose(choice);
    await hr.press('Publish');
    await hr.sees(`It goes to ${department}`);
    await hr.press('Publish');
}
