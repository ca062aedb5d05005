import { makePdf } from '../demo/pdf.js';
import { makePhoto } from './media.js';

export const texts = (items) => items.map(({ text }) => text);

export const announce = (hr, text, fields) => hr.post('/posts', { text, isAnnouncement: true, ...fields });

export const uploadPhoto = async (person) =>
    (await person.upload('media', 'photo.jpg', await makePhoto({ width: 60, height: 40 }))).id;

export const uploadPdf = async (hr, name = 'Guide.pdf') =>
    (await hr.upload('document', name, await makePdf([name]))).id;

export const noticesOf = async (person) => (await person.get('/notifications')).items;

/** A company with Sam in Sales and Lea in Legal. */
export async function twoDepartments(hub, fields) {
    const company = await hub.company(fields);
    const [sales, legal] = await Promise.all(['Sales', 'Legal'].map(company.department));
    const [sam, lea] = await Promise.all([
        company.hire({ fullName: 'Sam Reis', departmentId: sales.id }),
        company.hire({ fullName: 'Lea Roth', departmentId: legal.id }),
    ]);
    return { ...company, sales, legal, sam, lea };
}
