import { buffer } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { format } from 'numfmt';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';
import { MEGABYTE } from '../../../rules/files.js';
import { Refusal, invalid, tooLarge } from '../errors.js';
import { say } from './wording.js';

const MOST_UNPACKED_BYTES = 150 * MEGABYTE;
const WHOLE_NUMBER_CELL =
    /(<(?:\w+:)?c\s[^<>]*>(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)(\d+)(?:\.0+)?(?=<)/g;
// Such as 000000 or "E-"0000, and not an amount, a percentage or a date.
const isCodeFormat = (code) => /^[#\s()-]*0[\s()-]*0[0\s()-]*$/.test(code.replace(/"[^"]*"|\\./g, ''));

async function unpack(path) {
    const parts = new Map();
    let size = 0;
    const zip = await yauzl.openPromise(path);
    for await (const entry of zip.eachEntry()) {
        if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
        size += entry.uncompressedSize;
        if (size > MOST_UNPACKED_BYTES) throw tooLarge(say.workbookTooLarge());
        parts.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
    }
    return parts;
}

/** For each cell style, its number format if that pads with zeros. */
function codeFormats(styles = '') {
    const { styleSheet } = new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        removeNSPrefix: true,
        isArray: (name) => ['numFmt', 'xf'].includes(name),
    }).parse(styles);
    const padding = (styleSheet?.numFmts?.numFmt ?? []).filter(({ formatCode }) => isCodeFormat(formatCode));
    const byId = new Map(padding.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
    return (styleSheet?.cellXfs?.xf ?? []).map(({ numFmtId }) => byId.get(numFmtId));
}

/** The reader ignores number formats, so a cell that shows 000123 is first made to hold that. */
function withShownZeros(parts) {
    const formats = codeFormats(parts.get('xl/styles.xml'));
    const show = (cell, opening, digits) => {
        const code = !/\st="[^n]/.test(opening) && formats[/\ss="(\d+)"/.exec(opening)?.[1]];
        return code ? `${opening}'${format(code, Number(digits)).replace(/[&<]/g, '')}` : cell;
    };
    const zip = new ZipFile();
    for (const [name, bytes] of parts) {
        const isPadded = name.startsWith('xl/worksheets/') && formats.some(Boolean);
        const shown = isPadded ? Buffer.from(String(bytes).replace(WHOLE_NUMBER_CELL, show)) : bytes;
        zip.addBuffer(shown, name, { compress: false });
    }
    zip.end();
    return buffer(zip.outputStream);
}

// A spreadsheet keeps 15 digits; the rest is binary noise, as in 0.30000000000000004.
const parseNumber = (text) => (text.startsWith("'") ? text.slice(1) : Number(Number(text).toPrecision(15)));

/** The sheets of an XLSX file. A cell is text, a number, a boolean, a Date or null. */
export async function readSheets(path) {
    try {
        const sheets = await readWorkbook(await withShownZeros(await unpack(path)), { parseNumber });
        return sheets.map(({ sheet: name, data }) => ({ name, rows: data, allRows: () => data }));
    } catch (error) {
        if (error instanceof Refusal) throw error;
        throw invalid(say.workbookDamaged());
    }
}
