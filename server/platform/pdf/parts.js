import { readFileSync } from 'node:fs';
import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { pageCopier } from './pageCopier.js';

/** Viewers draw filled fields with the form's fonts. Its list of fields, which is everyone's, stays behind. */
function copyFormSettings(source, part, copy) {
    const form = source.catalog.lookup(PDFName.of('AcroForm'));
    if (!(form instanceof PDFDict)) return;
    const annotations = part.getPages().flatMap(({ node }) => node.Annots()?.asArray() ?? []);
    const valueOf = (dict, key) => dict?.lookup?.(PDFName.of(key));
    const settings = {
        Fields: annotations.filter((one) => valueOf(part.context.lookup(one), 'FT')),
        NeedAppearances: copy(valueOf(form, 'NeedAppearances')),
        DA: copy(valueOf(form, 'DA')),
        DR: { Font: copy(valueOf(valueOf(form, 'DR'), 'Font')) },
    };
    part.catalog.set(PDFName.of('AcroForm'), part.context.obj(settings));
}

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
            const { copy, copyPage } = pageCopier(source.context, part.context);
            for (const index of indexes) copyPage(pages[index].node, part.addPage().node);
            copyFormSettings(source, part, copy);
            return part.save({
                useObjectStreams: false,
                objectsPerTick: Infinity,
                updateFieldAppearances: false,
            });
        },
    };
}
