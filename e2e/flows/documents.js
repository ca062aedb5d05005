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
