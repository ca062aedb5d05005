import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { pageCopier } from './pageCopier.js';

const WHOLE_SHEET = [-100_000, -100_000, 200_000, 200_000];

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
        /**
         * The bytes of a PDF with these pages, counted from 0. The same pages always give the same bytes.
         * `uncropped` shows what lies beyond their edges too, and `onContent` is that of `pageCopier`.
         */
        async write(indexes, { uncropped, onContent } = {}) {
            const part = await PDFDocument.create({ updateMetadata: false });
            const copyPage = pageCopier(source.context, part.context, onContent);
            for (const index of indexes) {
                const page = part.addPage();
                copyPage(pages[index].node, page.node);
                if (uncropped)
                    [page.setMediaBox, page.setCropBox].forEach((set) => set.apply(page, WHOLE_SHEET));
            }
            return part.save({
                useObjectStreams: false,
                objectsPerTick: Infinity,
                updateFieldAppearances: false,
            });
        },
    };
}
