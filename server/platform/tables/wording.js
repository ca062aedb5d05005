import { phrases } from '../../../rules/wording.js';

export const say = phrases('table', {
    unreadableText: 'The text of this file cannot be read. Save it as "CSV UTF-8".',
    openQuote: 'Row {row} has a quotation mark that is not closed or doubled.',
    twoSheets:
        'The sheets "{first}" and "{second}" both have such a table. Save the one you mean as its own file.',
    twoColumns: 'Two columns have the title "{title}". Remove or rename one of them.',
    spilled: 'This row has more cells than the header. Put a value that has the separator in quotes.',
    notATable: 'This file is not a CSV or XLSX table.',
    tooLarge: 'A table can be at most {megabytes} MB.',
    tooLong: 'A table can have at most {rows, number} rows.',
    tooWide: 'A table can have at most {columns, number} columns.',
    workbookTooLarge: 'This workbook is too large. Save the table as CSV.',
    workbookDamaged: 'This workbook is damaged and cannot be read. Save it again as XLSX or CSV.',
});
