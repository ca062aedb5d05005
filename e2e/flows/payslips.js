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

/** Presses a button on the card of a file that waits. */
export const onCard = (hr, name, button) =>
    hr.role('group', name).getByRole('button', { name: button, exact: true }).click();

export async function publish(hr, count) {
    await hr.press(new RegExp(`^Publish ${count} `));
    await hr.press('Publish');
    await hr.sees(new RegExp(`^${count} \\w+ published$`));
}
