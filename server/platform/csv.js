import { inSteps } from './database/steps.js';

// A spreadsheet runs a cell that starts with one of these, in its wide form or after spaces too.
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** Rows of cells as a CSV file in which every cell stays text. The byte order mark tells Excel that it is UTF-8. */
export async function toCsv(rows) {
    const { default: Papa } = await import('papaparse');
    const parts = [Buffer.from('\ufeff')];
    // Quotes keep a cell whole where the separator is a semicolon, so that no formula can start inside it.
    for await (const some of inSteps(rows))
        parts.push(Buffer.from(`${Papa.unparse(some, { quotes: true, escapeFormulae: FORMULA })}\r\n`));
    return Buffer.concat(parts);
}
