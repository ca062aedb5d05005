import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init } from '@embedpdf/pdfium';
import { graphicsReader } from './graphics.js';

/* PDFium, compiled to WebAssembly. Its C functions answer through pointers into its memory. */

const WRONG_PASSWORD = 4;
const FLATTENED = 1;
const FONT_NAME_BYTES = 128;

const SPACE = 32;
const BREAKS = new Set([0xa0, 0x3000, 0xfffe]);
// A share of the letter height that is less than any space.
const TOUCHING = 0.08;
const GARBLED_SHARE = 0.2;

const isPrivateUse = (code) => code >= 0xe000 && code <= 0xf8ff;

function touch(one, other) {
    const gap = Math.max(other.x - one.x - one.width, one.x - other.x - other.width);
    return Math.max(Math.abs(one.y - other.y), gap) < TOUCHING * one.size;
}

async function startPdfium() {
    const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
    const library = await init({ wasmBinary });
    library.PDFiumExt_Init();
    const { pdfium: memory } = library;
    const api = memory.wasmExports;
    const out = api.malloc(32);
    const fontName = api.malloc(FONT_NAME_BYTES);
    const floatOut = (at) => memory.HEAPF32[out / 4 + at];
    const boxOut = () => ({ left: floatOut(0), top: floatOut(1), right: floatOut(2), bottom: floatOut(3) });

    function boxOf(textPage, at) {
        api.FPDFText_GetLooseCharBox(textPage, at, out);
        return boxOut();
    }

    /** A word with its place, measured along its own direction so that a turned page reads as an upright one. */
    function wordAt(textPage, first, last, text) {
        api.FPDFText_GetMatrix(textPage, first, out);
        const length = Math.hypot(floatOut(0), floatOut(1)) || 1;
        const cos = floatOut(0) / length;
        const sin = floatOut(1) / length;
        api.FPDFText_GetCharOrigin(textPage, first, out, out + 8);
        const origin = { x: memory.HEAPF64[out / 8], y: memory.HEAPF64[out / 8 + 1] };
        const head = boxOf(textPage, first);
        const tail = boxOf(textPage, last);
        const along = [
            head.left * cos + head.top * sin,
            head.right * cos + head.bottom * sin,
            tail.left * cos + tail.top * sin,
            tail.right * cos + tail.bottom * sin,
        ];
        const x = Math.min(...along);
        const size = Math.abs((head.top - head.bottom) * cos) + Math.abs((head.right - head.left) * sin);
        return {
            text,
            origin,
            x,
            y: origin.y * cos - origin.x * sin,
            width: Math.max(...along) - x,
            size: size || 1,
        };
    }

    /** PDFium guesses at breaks, and puts some inside words where a PDF places each letter by itself. */
    function isOneWord(textPage, last, next) {
        for (let at = last + 1; at < next; at++)
            if (api.FPDFText_IsGenerated(textPage, at) !== 1) return false;
        return next === last + 1 || touch(wordAt(textPage, last, last), wordAt(textPage, next, next));
    }

    function lookOf(textPage, { first, last }) {
        const length = api.FPDFText_GetFontInfo(textPage, first, fontName, FONT_NAME_BYTES, 0);
        const name = length > 0 && length <= FONT_NAME_BYTES ? memory.UTF8ToString(fontName) : '';
        api.FPDFText_GetMatrix(textPage, first, out);
        return {
            size:
                Math.abs(api.FPDFText_GetFontSize(textPage, first)) * Math.hypot(floatOut(2), floatOut(3)) ||
                1,
            isBold: /bold|black|heavy|medi$|bx/i.test(name),
            isBroken: api.FPDFText_IsHyphen(textPage, last + 1) === 1,
        };
    }

    function drawnWords(page, withLooks) {
        const textPage = api.FPDFText_LoadPage(page);
        const count = api.FPDFText_CountChars(textPage);
        const spans = [];
        for (let at = 0; at < count; at++) {
            const code = api.FPDFText_GetUnicode(textPage, at);
            if (code <= SPACE || BREAKS.has(code)) continue;
            if (spans.length === 0 || !isOneWord(textPage, spans.at(-1).last, at))
                spans.push({ first: at, last: at, text: '' });
            const span = spans.at(-1);
            span.text += String.fromCodePoint(code);
            span.last = at;
        }
        const words = spans.map(({ first, last, text }) => wordAt(textPage, first, last, text));
        if (withLooks) words.forEach((word, at) => Object.assign(word, lookOf(textPage, spans[at])));
        api.FPDFText_ClosePage(textPage);
        return words;
    }

    /** A page with its form fields and notes drawn into it, as a reader sees them. The file is not changed. */
    function loadFlat(document, index) {
        const page = api.FPDF_LoadPage(document, index);
        if (!page || api.FPDFPage_GetAnnotCount(page) === 0 || api.FPDFPage_Flatten(page, 0) !== FLATTENED)
            return page;
        api.FPDF_ClosePage(page);
        return api.FPDF_LoadPage(document, index);
    }

    /**
     * A page's `words` in the order drawn, and those of them that lie `within` its `edges`. `withLooks` gives
     * each its font's `size`, `isBold`, and `isBroken` where a hyphen ends it and its line.
     */
    function wordsOf(page, { withLooks } = {}) {
        const words = drawnWords(page, withLooks);
        api.FPDF_GetPageBoundingBox(page, out);
        const { left, top, right, bottom } = boxOut();
        const within = words.filter(
            ({ origin: { x, y } }) => x >= left && x <= right && y >= bottom && y <= top,
        );
        return { words, within, edges: { left, top, right, bottom } };
    }

    /** Whether many of its letters are drawn with no word of which letters they are. */
    function isGarbled(page) {
        const textPage = api.FPDFText_LoadPage(page);
        const count = api.FPDFText_CountChars(textPage);
        let unknown = 0;
        for (let at = 0; at < count; at++) {
            const code = api.FPDFText_GetUnicode(textPage, at);
            if (api.FPDFText_HasUnicodeMapError(textPage, at) === 1 || isPrivateUse(code)) unknown++;
        }
        api.FPDFText_ClosePage(textPage);
        return unknown > count * GARBLED_SHARE;
    }

    const { graphicsOf, render } = graphicsReader(memory, out);

    function readerOf(document) {
        const onPage =
            (read) =>
            (index, ...options) => {
                const page = loadFlat(document, index);
                if (!page) throw new Error('A page cannot be loaded.');
                const result = read(page, ...options);
                api.FPDF_ClosePage(page);
                return result;
            };
        return {
            pageCount: api.FPDF_GetPageCount(document),
            isForm: () => api.FPDF_GetFormType(document) !== 0,
            wordsOn: onPage(wordsOf),
            isGarbled: onPage(isGarbled),
            graphicsOn: onPage(graphicsOf),
            render: onPage(render),
        };
    }

    return async function open(bytes, password, use) {
        const pointer = api.malloc(bytes.length);
        memory.HEAPU8.set(bytes, pointer);
        const load = (attempt) => library.FPDF_LoadMemDocument(pointer, bytes.length, attempt);
        const document = load('') || (password ? load(password) : 0);
        const result = document
            ? await use(readerOf(document))
            : { isLocked: api.FPDF_GetLastError() === WRONG_PASSWORD };
        if (document) api.FPDF_CloseDocument(document);
        api.free(pointer);
        return result;
    };
}

let pdfium;

export const started = () => (pdfium ??= startPdfium());

/** On a thread: what `use(pdf)` makes of a PDF that opens. Otherwise `{ isLocked }`, or `{}` for a damaged one. */
export async function withPdf({ path, password }, use) {
    const bytes = readFileSync(path);
    const open = await started();
    return open(bytes, password, use).catch(() => {
        // Its memory cannot be trusted after a crash.
        pdfium = null;
        return {};
    });
}
