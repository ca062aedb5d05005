/** Opens the composer, writes, and presses each of `choices` in turn. */
export async function compose(person, fields, choices = []) {
    await person.tab('Feed');
    await person.press('New post');
    for (const choice of choices) await person.choose(choice);
    await person.fill(fields);
}

/** Publishes a pinned announcement to one department. */
export async function announce(hr, { text, department }) {
    await compose(hr, { Message: text }, ['Announcement', 'Pin to the top', 'Departments', department]);
    await hr.press('Publish');
    await hr.sees(`It goes to ${department}`);
    await hr.press('Publish');
}

/** The card of a post or a comment. */
export const cardOf = (person, text) => person.page.getByRole('article').filter({ hasText: text }).last();

/** Chooses from the menu of a post or a comment. */
export async function fromMenu(person, text, action) {
    await cardOf(person, text)
        .getByRole('button', { name: /^Options for/ })
        .click();
    await person.page.getByRole('dialog').getByRole('button', { name: action }).click();
}

/** Answers a dialog, once it has the given title. */
export async function answer(person, title, button) {
    const dialog = person.page.getByRole('dialog').filter({ hasText: title });
    await dialog.getByRole('button', { name: button, exact: true }).click();
    await dialog.waitFor({ state: 'hidden' });
}
