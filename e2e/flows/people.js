export async function addDepartment(admin, name) {
    await admin.tab('HR Console');
    await admin.press(/^Departments/);
    await admin.press('New department');
    await admin.fill({ 'Department name': name });
    await admin.press('Save');
    await admin.role('button', new RegExp(`^${name}`)).waitFor();
}

/** Invites someone from the HR Console, and stays on People. Resolves to their code. */
export async function invite(admin, { name, number, department }) {
    await admin.tab('HR Console');
    await admin.press(/^People/);
    await admin.press('Invite someone');
    await admin.fill({ 'Full name': name, 'E-mail': `${number}@acme.example`, 'Employee number': number });
    await admin.press(/^Department:/);
    await admin.choose(new RegExp(`^${department}`));
    await admin.press('Create invite');
    const code = await admin.page.getByTestId('invite-code').textContent();
    await admin.press('Close');
    return code;
}

export const chooseRoster = (admin, lines) =>
    admin.attach('Choose a file', {
        name: 'staff.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines.join('\n')),
    });
