import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';

/** Writes the pages of the PDFs at `paths` as one, at `path`. Returns its `{ path, size, sha256 }`. */
export async function join({ title, paths, path }) {
    const whole = await PDFDocument.create({ updateMetadata: false });
    whole.setTitle(title);
    const tree = whole.catalog.Pages();
    const treeRef = whole.context.getObjectRef(tree);
    for (const one of paths) {
        const part = await PDFDocument.load(await readFile(one), { parseSpeed: Infinity });
        // `addPage` counts the pages before it each time.
        for (const page of await whole.copyPages(part, part.getPageIndices())) {
            page.node.setParent(treeRef);
            tree.pushLeafNode(page.ref);
        }
    }
    const bytes = await whole.save({
        useObjectStreams: false,
        addDefaultPage: false,
        objectsPerTick: Infinity,
    });
    await writeFile(path, bytes);
    return { path, size: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
}
