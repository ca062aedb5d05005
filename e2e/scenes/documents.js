import { makePdf } from '../../server/demo/pdf.js';
import { lockPdf } from '../../server/testing/documents.js';
import { openDocument, pdfFile } from '../flows/documents.js';

const OWN_LIST = 'documents?segment=documents';

async function readContract(sofia) {
    await openDocument(sofia, 'Employment contract');
    await sofia.sees('Issued to');
}

const fromLibrary = (title, ...buttons) => ({
    as: 'helena',
    path: 'console/documents',
    async open(hr) {
        await hr.fill({ 'Search titles, text and people': title });
        await hr.seesNo('Salary review');
        await hr.text(title).first().click();
        for (const button of buttons) await hr.press(button);
    },
});

export const scenes = {
    documents: { as: 'sofia', path: OWN_LIST },
    'documents-search': {
        as: 'sofia',
        path: OWN_LIST,
        async open(sofia) {
            await sofia.fill({ 'Search titles and text': 'forklift' });
            await sofia.sees('Found on page');
        },
    },
    document: { as: 'sofia', open: readContract },
    'document-confirm': {
        as: 'diego',
        async open(diego) {
            await openDocument(diego, 'Employee handbook');
            await diego.sees('Welcome aboard');
        },
    },
    'document-text': {
        as: 'sofia',
        async open(sofia) {
            await openDocument(sofia, 'Employee handbook');
            await sofia.press('Read as text');
            await sofia.sees('The PDF is the document that counts');
        },
    },
    'document-find': {
        as: 'sofia',
        path: OWN_LIST,
        async open(sofia) {
            await sofia.fill({ 'Search titles and text': 'home' });
            await sofia.press(/^Employee handbook.*Found on page/);
            await sofia.sees(/^Match 1 of/);
        },
    },
    'document-kept': {
        as: 'sofia',
        async open(sofia) {
            await openDocument(sofia, 'Forklift licence');
            await sofia.choose('Keep offline');
            await sofia.sees('Kept offline');
        },
    },
    'document-categories': { as: 'helena', path: 'console/categories' },
    'document-opens': {
        as: 'sofia',
        async open(sofia) {
            await readContract(sofia);
            await sofia.press('More');
            await sofia.press(/^Who opened this/);
        },
    },
    'document-locked': {
        as: 'helena',
        async open(hr, { people: { helena } }) {
            const file = await helena.upload(
                'document',
                'Locked.pdf',
                await lockPdf(await makePdf(['Locked']), 'key'),
            );
            await hr.go(`files/${file.id}?title=Tax%20certificate`);
            await hr.sees('This PDF is locked');
        },
    },
    'document-upload': { as: 'helena', path: 'console/upload', open: (hr) => hr.choose('Several people') },
    'document-wrong-file': {
        as: 'helena',
        async open(hr, { people: { sofia, kwame } }) {
            await hr.go(`console/upload?employeeId=${sofia.id}`);
            const bytes = await makePdf(['Salary review', `Employee: ${kwame.fullName}`]);
            await hr.attach('Choose a PDF', pdfFile('Salary review.pdf', bytes));
            await hr.choose('Other');
            await hr.press('Send document');
            await hr.sees('Is this the right file?');
        },
    },
    'document-library': { as: 'helena', path: 'console/documents' },
    'document-details': fromLibrary('Employee handbook'),
    'document-edit': fromLibrary('Warehouse safety rules', 'Edit details'),
    'document-version': fromLibrary('Employee handbook', 'Upload a new version'),
    'document-recalled': {
        as: 'helena',
        path: 'console/documents',
        async open(hr) {
            await hr.choose('Recalled');
            await hr.text('Proof of employment').first().click();
        },
    },
    'document-expiring': { as: 'helena', path: 'console/expiring' },
    'document-people': { as: 'helena', path: 'console/files' },
    'document-employee-file': {
        as: 'helena',
        open: (hr, { people }) => hr.go(`console/people/${people.sofia.id}?segment=documents`),
    },
};
