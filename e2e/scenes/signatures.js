import { openDocument } from '../flows/documents.js';
import { drawName } from '../flows/signatures.js';

async function readAgreement(chloe) {
    await openDocument(chloe, 'Company car agreement');
    await chloe.sees('private journeys');
}

async function openSignatures(hr, { people: { tomasz } }) {
    const [{ id }] = (await tomasz.get('/documents?q=Permanent&category=contract')).items;
    await hr.go(`documents/${id}/signatures`);
    await hr.sees('Tomasz Nowak');
}

export const scenes = {
    'signature-asked': { as: 'chloe', open: readAgreement },
    'signature-form': {
        as: 'chloe',
        async open(chloe) {
            await readAgreement(chloe);
            await chloe.press('Sign');
            await chloe.choose('Draw');
            await drawName(chloe);
        },
    },
    'signature-list': { as: 'helena', open: openSignatures },
    'signature-evidence': {
        as: 'helena',
        async open(hr, cast) {
            await openSignatures(hr, cast);
            await hr.text('Tomasz Nowak').first().click();
            await hr.sees('Issued to');
            await hr.page.mouse.wheel(0, 5000);
            await hr.text('Evidence of signature').scrollIntoViewIfNeeded();
        },
    },
};
