import { safeFileName } from '../../../../rules/files.js';
import { readPage } from '../../../../rules/payslipPages.js';
import { Refusal } from '../../../platform/errors.js';
import { openForParts } from '../../../platform/pdf/parts.js';
import { pageTexts } from '../../../platform/pdf/text.worker.js';
import { checkLimits } from './limits.js';
import { writeLoose } from './loose.js';

const ASK_PAYROLL = 'Ask payroll for one file for each person.';
const CROPPED = `Its pages are cut from larger sheets, so each would carry other people's pay. ${ASK_PAYROLL}`;
const UNCUTTABLE = `This PDF cannot be split. ${ASK_PAYROLL}`;

function partName(name, pages) {
    const range = pages.length > 1 ? `pages ${pages[0] + 1}-${pages.at(-1) + 1}` : `page ${pages[0] + 1}`;
    return safeFileName(`${name.replace(/\.pdf$/i, '')} (${range}).pdf`);
}

/** Whether these pages identify anyone beyond their edges, where no viewer shows it but the bytes hold it. */
async function hidesSomeone(pdf, indexes, { texts, roster }) {
    const { pages } = await pageTexts({ bytes: await pdf.write(indexes, { uncropped: true }) });
    const identities = (text) => {
        const { payees, strangeNames, strangeNumbers } = readPage(text, roster);
        return payees.length + strangeNames.length + strangeNumbers.length;
    };
    return pages.some((text, at) => identities(text) > identities(texts[indexes[at]]));
}

async function cut(job) {
    const pdf = await openForParts(job);
    if (pdf.pageCount !== job.texts.length) return { fault: UNCUTTABLE };
    // A cropped sheet shows as content that two parts share, or is so from the first part on.
    const firstUsers = new Map();
    const suspects = new Set(job.parts.slice(0, 1));
    const files = [];
    let inflatedBytes = 0;
    for (const part of job.parts) {
        const onContent = (stream) => {
            if (!firstUsers.has(stream)) firstUsers.set(stream, part);
            else if (firstUsers.get(stream) !== part) suspects.add(firstUsers.get(stream));
        };
        const bytes = await pdf.write(part.pages, { onContent });
        checkLimits({ inflatedBytes: (inflatedBytes += bytes.length) });
        files.push({ name: partName(job.name, part.pages), ...writeLoose(job.folder, bytes) });
    }
    for (const { pages } of suspects) if (await hidesSomeone(pdf, pages, job)) return { fault: CROPPED };
    return { files };
}

/** Writes each part of a combined PDF as a file of its own: `{ files }`, or the `fault` that prevents it. */
export const cutParts = (job) =>
    cut(job).catch((error) => {
        if (error instanceof Refusal || error.syscall) throw error;
        return { fault: UNCUTTABLE };
    });
