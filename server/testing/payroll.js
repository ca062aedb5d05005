import { sendBatch } from '../demo/payroll.js';

/** A company with two signed-in employees and one who is only invited. */
export async function payrollCompany(hub, fields) {
    const company = await hub.company(fields);
    const [sofia, kwame, omar] = await Promise.all([
        company.hire({ fullName: 'Sofia Almeida', employeeNumber: '000123' }),
        company.hire({ fullName: 'Kwame Mensah', employeeNumber: '000124' }),
        company.invite({ fullName: 'Omar Haddad', employeeNumber: '000125' }),
    ]);
    const hr = company.admin;
    return {
        ...company,
        hr,
        sofia,
        kwame,
        omar,
        send: (files, options) => sendBatch(hr, files, options),
        decide: ({ id }, ...decisions) => hr.post(`/payslip-batches/${id}/resolve`, { decisions }),
        payslipsOf: async ({ id }) => (await hr.get(`/payslips?employeeId=${id}`)).items,
    };
}

/** The bytes behind a fresh link. */
export async function download(person, fileId) {
    const { url } = await person.get(`/files/${fileId}/link`);
    return Buffer.from(await (await fetch(url)).arrayBuffer());
}

/** The names in each of a result's lists that is not empty. */
export const namesIn = (result) =>
    Object.fromEntries(
        ['saved', 'unmatched', 'conflicts', 'held']
            .filter((list) => result[list].length > 0)
            .map((list) => [list, result[list].map(({ name }) => name)]),
    );
