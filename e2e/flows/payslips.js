/** A file for the chooser. */
export const chosenFile = async (name, bytes) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await bytes),
});

export const chosenFiles = (files) => Promise.all(Object.entries(files).map((file) => chosenFile(...file)));

export async function openUpload(hr) {
    await hr.tab('HR Console');
    await hr.press(/^Upload payslips/);
}

export async function openReview(hr) {
    await hr.press('Check and review');
    await hr.role('heading', 'Review payslips').waitFor();
}

/** At a desk, chooses the row of a file that waits and presses a button on its card. */
export async function onCard(hr, name, button) {
    await hr.role('row').filter({ hasText: name }).first().click();
    await hr.role('group', name).getByRole('button', { name: button, exact: true }).click();
}

export async function publish(hr, count) {
    await hr.press(new RegExp(`^Publish ${count} `));
    await hr.press('Publish');
    await hr.sees(new RegExp(`^${count} \\w+ published$`));
}
