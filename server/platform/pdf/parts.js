import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { pageCopier } from './pageCopier.js';

/** Opens a PDF, on a thread, to write some of its pages as new ones. The new ones have no password. */
export async function openForParts({ path, password }) {
    const bytes = readFileSync(path);
    const load = (attempt) =>
        PDFDocument.load(bytes, { password: attempt, updateMetadata: false, parseSpeed: Infinity });
    // A file that only restricts editing opens with the empty password.
    const source = await load(password ?? '').catch(() => load(''));
    const pages = source.getPages();
    return {
        pageCount: pages.length,
        /** The bytes of a PDF with these pages, counted from 0. The same pages always give the same bytes. */
        async write(indexes) {
            const part = await PDFDocument.create({ updateMetadata: false });
            const copyPage = pageCopier(source.context, part.context);
            for (const index of indexes) copyPage(pages[index].node, part.addPage().node);
            return part.save({
                useObjectStreams: false,
                objectsPerTick: Infinity,
                updateFieldAppearances: false,
            });
        },
    };
}
