import { safeFileName } from '../../../../rules/files.js';
import { strangersOn } from '../guard/page.js';
import { Refusal } from '../../../platform/errors.js';
import { openForParts } from '../../../platform/pdf/parts.js';
import { checkLimits } from './limits.js';
import { writeScratchFile } from './scratchFile.js';
import { say } from './wording.js';

// After this many parts, their size so far tells what all will come to.
const SAMPLE = 50;

function partName(name, pages) {
    const range = pages.length > 1 ? `pages ${pages[0] + 1}-${pages.at(-1) + 1}` : `page ${pages[0] + 1}`;
    return safeFileName(`${name.replace(/\.pdf$/i, '')} (${range}).pdf`);
}

/** Whether a page identifies anyone beyond its edges, where no viewer shows it but the bytes hold it. */
function hidesSomeone({ pages, uncropped }) {
    const identities = (page) =>
        page.payees.length + strangersOn(page).length + page.unknownNames.length + Number(page.isCrowded);
    return uncropped.some((whole, at) => identities(whole) > identities(pages[at]));
}

async function cut({ name, folder, parts, text, ...source }) {
    if (hidesSomeone(text)) return { fault: say.cropped() };
    const pdf = await openForParts(source);
    if (pdf.pageCount !== text.pageCount) return { fault: say.uncuttable() };
    const files = [];
    let [total, smallest] = [0, Infinity];
    for (const { pages } of parts) {
        const bytes = await pdf.write(pages);
        [total, smallest] = [total + bytes.length, Math.min(smallest, bytes.length)];
        const toCome = files.length < SAMPLE ? 0 : smallest * (parts.length - files.length - 1);
        checkLimits({ splitBytes: total + toCome });
        files.push({ name: partName(name, pages), ...writeScratchFile(folder, bytes) });
    }
    return { files };
}

/** Writes each part of a combined PDF as a file of its own: `{ files }`, or the `fault` that prevents it. */
export const cutParts = (job) =>
    cut(job).catch((error) => {
        if (error instanceof Refusal || error.syscall) throw error;
        return { fault: say.uncuttable() };
    });
