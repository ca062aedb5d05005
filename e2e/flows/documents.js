import { readFile } from 'node:fs/promises';

export const pdfFile = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

/** Presses a button, and resolves to the `{ name, bytes }` that the browser saves. */
export async function download(visitor, button) {
    const [saved] = await Promise.all([visitor.page.waitForEvent('download'), visitor.press(button)]);
    return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
}

export async function giveDocument(hr, { file, person }) {
    await hr.tab('HR Console');
    await hr.press(/^Upload a document/);
    await hr.attach('Choose a PDF', file);
    await hr.choose('Contract');
    await hr.press(/^Employee:/);
    await hr.press(new RegExp(`^${person}`));
    await hr.press('Send document');
    await hr.sees('Document sent');
}

export async function openDocumentList(employee) {
    await employee.tab('Documents');
    await employee.choose('Documents');
}

/** Opens one of the person's own documents from the tab. */
export async function openDocument(employee, title) {
    await openDocumentList(employee);
    await employee.press(new RegExp(`^${title}`));
}
