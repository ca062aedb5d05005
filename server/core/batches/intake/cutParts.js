import { safeFileName } from '../../../../rules/files.js';
import { strangersOn } from '../guard/page.js';
import { Refusal } from '../../../platform/errors.js';
import { openForParts } from '../../../platform/pdf/parts.js';
import { checkLimits } from './limits.js';
import { writeScratchFile } from './scratchFile.js';

const ASK_PAYROLL = 'Ask payroll for one file for each person.';
const CROPPED = `Its pages are cut from larger sheets, so each would carry other people's pay. ${ASK_PAYROLL}`;
const UNCUTTABLE = `This PDF cannot be split. ${ASK_PAYROLL}`;

function partName(name, pages) {
    const range = pages.length > 1 ? `pages ${pages[0] + 1}-${pages.at(-1) + 1}` : `page ${pages[0] + 1}`;
    return safeFileName(`${name.replace(/\.pdf$/i, '')} (${range}).pdf`);
}

/** Whether a page identifies anyone beyond its edges, where no viewer shows it but the bytes hold it. */
function hidesSomeone({ pages, uncropped }) {
    const identities = (page) => page.payees.length + strangersOn(page).length;
    return uncropped.some((whole, at) => identities(whole) > identities(pages[at]));
}

async function cut({ name, folder, parts, text, ...source }) {
    if (hidesSomeone(text)) return { fault: CROPPED };
    const pdf = await openForParts(source);
    if (pdf.pageCount !== text.pageCount) return { fault: UNCUTTABLE };
    const files = [];
    let inflatedBytes = 0;
    for (const { pages } of parts) {
        const bytes = await pdf.write(pages);
        checkLimits({ inflatedBytes: (inflatedBytes += bytes.length) });
        files.push({ name: partName(name, pages), ...writeScratchFile(folder, bytes) });
    }
    return { files };
}

/** Writes each part of a combined PDF as a file of its own: `{ files }`, or the `fault` that prevents it. */
export const cutParts = (job) =>
    cut(job).catch((error) => {
        if (error instanceof Refusal || error.syscall) throw error;
        return { fault: UNCUTTABLE };
    });
