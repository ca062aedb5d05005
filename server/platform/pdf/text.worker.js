import { readFileSync } from 'node:fs';
import { getResolvedPDFJS } from 'unpdf';
import { layOut } from './layout.js';

const { getDocument, PDFWorker } = await getResolvedPDFJS();
// Despite its name this runs on our own thread. Sharing one saves setting it up for every file.
const parser = new PDFWorker({ verbosity: 0 });

/** Text is measured along its own direction, so that a turned page reads as an upright one. */
function drawnPiece({ str, width, transform: [a, b, c, d, left, bottom] }) {
    const length = Math.hypot(a, b) || 1;
    const [cos, sin] = [a / length, b / length];
    return {
        text: str,
        x: left * cos + bottom * sin,
        y: bottom * cos - left * sin,
        width,
        size: Math.hypot(c, d) || 1,
    };
}

function fieldPiece({ fieldValue, rect: [left, bottom, right, top] }) {
    const size = Math.min(12, top - bottom) || 1;
    return { text: fieldValue, x: left, y: (bottom + top) / 2 - size / 3, width: right - left, size };
}

async function textOf(page) {
    const [{ items }, annotations] = await Promise.all([page.getTextContent(), page.getAnnotations()]);
    const fields = annotations.filter(({ fieldType, fieldValue }) => fieldType === 'Tx' && fieldValue);
    page.cleanup();
    return layOut([...items.filter(({ str }) => str.trim()).map(drawnPiece), ...fields.map(fieldPiece)]);
}

/** See `readPdfText`. Code that already runs on a thread calls this directly, with a `path` or `bytes`. */
export async function pageTexts({ path, bytes, password, mostPages = Infinity }) {
    const loading = getDocument({
        data: new Uint8Array(bytes ?? readFileSync(path)),
        worker: parser,
        isEvalSupported: false,
        disableFontFace: true,
        useSystemFonts: true,
        verbosity: 0,
    });
    // Asked for only by a file that does not open without one.
    const passwords = password ? [password] : [];
    loading.onPassword = (answer) => answer(passwords.pop() ?? new Error('No password opens it.'));
    try {
        const pdf = await loading.promise;
        const pages = [];
        for (let number = 1; number <= Math.min(pdf.numPages, mostPages); number++)
            pages.push(await textOf(await pdf.getPage(number)));
        if (pages.length === 0) return { state: 'damaged', pageCount: 0, pages };
        return { state: pages.some(Boolean) ? 'text' : 'scanned', pageCount: pdf.numPages, pages };
    } catch (error) {
        return { state: error.name === 'PasswordException' ? 'locked' : 'damaged', pageCount: 0, pages: [] };
    } finally {
        await loading.destroy();
    }
}
