import { readFile } from 'node:fs/promises';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid } from '../errors.js';
import { HEADER_WITHIN_ROWS } from './header.js';
import { say } from './wording.js';

const SEPARATORS = [',', ';', '\t', '|'];

function decode(bytes) {
    try {
        return iconv.decode(bytes, detect(bytes));
    } catch {
        throw invalid(say.unreadableText());
    }
}

/** The start of a text file as each separator would split it. The one that yields the header is the right one. */
export async function readDelimited(path, mostRows) {
    const text = decode(await readFile(path)).replace(/\r\n?/g, '\n');
    return SEPARATORS.map((delimiter) => {
        const parse = (preview) => Papa.parse(text, { delimiter, newline: '\n', preview, fastMode: false });
        function allRows() {
            const { data, errors } = parse(mostRows + 1);
            if (errors.length === 0) return data;
            throw invalid(say.openQuote({ row: errors[0].row + 1 }));
        }
        return { rows: parse(HEADER_WITHIN_ROWS).data, allRows, isDelimited: true };
    });
}
