import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const escape = (text) => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const each = (list, write) => list.map(write).join('');

/** An XLSX file of sheets of rows. A cell is text, a number, null, or `[number, format]`. */
export function makeWorkbook(...sheets) {
    const formats = ['General'];
    const cellXml = (cell, place) => {
        if (cell === null) return '';
        if (typeof cell === 'string')
            return `<c r="${place}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
        const [value, format] = [cell].flat();
        return `<c r="${place}" s="${format ? formats.push(format) - 1 : 0}"><v>${value}</v></c>`;
    };
    const rowXml = (row, at) =>
        `<row r="${at + 1}">${each(row, (cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (at + 1)))}</row>`;
    const link = (id, type, target) =>
        `<Relationship Id="${id}" Type="${OFFICE}/${type}" Target="${target}"/>`;

    const zip = new ZipFile();
    const add = (name, xml) => zip.addBuffer(Buffer.from(`<?xml version="1.0"?>${xml}`), name);
    add(
        '[Content_Types].xml',
        '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    );
    add(
        'xl/workbook.xml',
        `<workbook ${MAIN} xmlns:r="${OFFICE}"><sheets>${each(sheets, (_, at) => `<sheet name="Sheet${at}" sheetId="${at + 1}" r:id="s${at}"/>`)}</sheets></workbook>`,
    );
    add(
        'xl/_rels/workbook.xml.rels',
        `<Relationships>${each(sheets, (_, at) => link(`s${at}`, 'worksheet', `worksheets/sheet${at}.xml`))}${link('styles', 'styles', 'styles.xml')}</Relationships>`,
    );
    sheets.forEach((rows, at) =>
        add(
            `xl/worksheets/sheet${at}.xml`,
            `<worksheet ${MAIN}><sheetData>${each(rows, rowXml)}</sheetData></worksheet>`,
        ),
    );
    add(
        'xl/styles.xml',
        `<styleSheet ${MAIN}><numFmts>${each(formats, (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escape(code).replaceAll('&#34;', '&quot;')}"/>`)}</numFmts><cellXfs>${each(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`)}</cellXfs></styleSheet>`,
    );
    zip.end();
    return buffer(zip.outputStream);
}
