/** Opens the composer, writes, and presses each of `choices` in turn. */
export async function compose(person, fields, choices = []) {
    await person.tab('Feed');
    await person.press('New post');
    for (const choice of choices) await person.choose(choice);
    await person.fill(fields);
}

/** In an audience's picker, ticks one name of a list such as `Departments`. */
export async function addressTo(person, list, name) {
    const chosen = person.role('radio', 'Chosen people');
    if (await chosen.count()) await chosen.click();
    await person.press(new RegExp(`^${list}`));
    await person.choose(new RegExp(`^${name}`));
}

/** Publishes a pinned announcement to one department. */
export async function announce(hr, { text, department }) {
    await compose(hr, { Message: text }, ['Announcement', 'Pin to the top']);
    await addressTo(hr, 'Departments', department);
    await hr.press('Publish');
    await answer(hr, `Everyone in ${department}.`, 'Publish');
}

/** The card of a post or a comment, or its row in a table. */
export const cardOf = (person, text) =>
    person.page.getByRole('article').or(person.page.getByRole('row')).filter({ hasText: text }).last();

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

/** Selects some words of a field, with the keyboard's last step so that the page hears of it. */
export async function select(person, label, words) {
    await person.field(label).evaluate((box, some) => {
        const start = box.value.indexOf(some);
        box.focus();
        box.setSelectionRange(start, start + some.length - 1);
    }, words);
    await person.page.keyboard.press('Shift+ArrowRight');
}
