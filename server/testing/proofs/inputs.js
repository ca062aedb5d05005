import { randomUUID } from 'node:crypto';
import { MEMBERS, STAFF } from './things.js';

// The outsider succeeds where a call names nothing of this company's, and so acts on their own.
export const ANY_MEMBER = [...MEMBERS, 'outsider'];
export const ANY_STAFF = [...STAFF, 'outsider'];
export const anyHolding = (...permissions) => [
    ...ANY_STAFF,
    ...permissions.flatMap((name) => [`${name}In`, `${name}Out`]),
];
export const ANY_ADMIN = ['admin', 'outsider'];
export const OWNER = ['owner'];
export const ADMIN = ['admin'];
export const KIOSK = ['kiosk'];

export const text = { text: 'Words' };
export const named = () => ({ name: randomUUID() });
export const photo = async ({ upload }) => ({ fileId: await upload('photo') });
export const media = async ({ upload }) => ({ ...text, fileIds: [await upload('media')] });
export const pdf = async ({ upload }) => ({ fileId: await upload('document') });
export const paper = async (tools) => ({ ...(await pdf(tools)), title: 'Paper', category: 'policy' });
export const ownDepartment = ({ owner }) => ({ departmentId: owner.departmentId });
export const table = (tools, rows) => tools.upload('import', { name: 'table.csv', bytes: rows.join('\n') });
export const amounts = (tools) =>
    table(tools, ['Employee number,Net', `${tools.owner.employeeNumber},100.00`]);
export const newcomer = () => {
    const number = randomUUID().slice(0, 8);
    return { employeeNumber: number, fullName: 'New Comer', email: `${number}@example.com` };
};
export const refreshToken = async ({ company }) => ({ refreshToken: (await company.hire()).refreshToken });

/** An audience with all four lists, of which only the owner is a member. */
export const everyList = async ({ owner, make }) => ({
    deptIds: [owner.departmentId],
    siteIds: [owner.siteId],
    groupIds: [(await make.group()).id],
    employeeIds: [owner.id],
});

export const everyListOf = async (tools) => ({ audience: await everyList(tools) });
