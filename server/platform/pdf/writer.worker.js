import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';
import { typeset } from './typeset.js';

const MARGIN = 56;
const GAP = 8;
const LINE_HEIGHT = 1.45;
const [INK, FAINT, RULE] = ['#111827', '#4b5563', '#d1d5db'];

const STYLES = {
    title: { size: 19, isBold: true, before: 0 },
    heading: { size: 12.5, isBold: true, before: 20 },
    text: { size: 10, before: 6 },
    note: { size: 8.5, color: FAINT, before: 6 },
    label: { size: 9, color: FAINT },
    cell: { size: 9 },
    head: { size: 8.5, isBold: true },
    footer: { size: 7, color: FAINT },
};

/** Writes down the pages of a document, starting a new one where the next thing does not fit. */
function penOn(doc) {
    const width = doc.page.width - 2 * MARGIN;
    const bottom = doc.page.height - MARGIN;
    let y = MARGIN;

    function drawLine({ runs }, x, top, { size, color = INK }) {
        for (const run of runs) {
            doc.font(run.font, size).fillColor(color);
            doc.text(run.text, x, top + size, { lineBreak: false, baseline: 'alphabetic' });
            x += run.width;
        }
    }

    function newPage() {
        doc.addPage();
        y = MARGIN;
    }

    /** Starts a page unless this one has `height` left, and says whether it did. */
    function makeRoom(height) {
        const isFull = y > MARGIN && y + height > bottom;
        if (isFull) newPage();
        return isFull;
    }

    function paragraph(text, style) {
        if (y > MARGIN) y += style.before;
        if (style.isBold) makeRoom(style.size * 6);
        for (const line of typeset(doc, text, { ...style, width })) {
            makeRoom(style.size * LINE_HEIGHT);
            drawLine(line, MARGIN + (line.isRightToLeft ? width - line.width : 0), y, style);
            y += style.size * LINE_HEIGHT;
        }
    }

    /** Cells are `{ text, share, style }`. `onNewPage` draws what goes above a row that starts a page. */
    function row(cells, onNewPage) {
        const set = cells.map(({ text, share, style }) => typeset(doc, text, { ...style, width: share * width - GAP }));
        const step = STYLES.cell.size * LINE_HEIGHT;
        const height = Math.max(...set.map((lines) => lines.length)) * step;
        if (makeRoom(height + GAP)) onNewPage?.();
        let x = MARGIN;
        cells.forEach(({ share, style }, at) => {
            set[at].forEach((line, index) => drawLine(line, x, y + 2 + index * step, style));
            x += share * width;
        });
        y += height + 3;
    }

    const rule = () => doc.moveTo(MARGIN, y).lineTo(MARGIN + width, y).lineWidth(0.4).stroke(RULE);

    function table({ columns, rows }) {
        const cellsOf = (texts, style) => columns.map(({ share }, at) => ({ text: texts[at], share, style }));
        const head = () => {
            row(cellsOf(columns.map(({ title }) => title), STYLES.head));
            rule();
        };
        y += GAP;
        makeRoom(6 * GAP);
        head();
        for (const texts of rows) {
            row(cellsOf(texts, STYLES.cell), head);
            rule();
        }
    }

    function facts(pairs) {
        y += GAP / 2;
        for (const [label, value] of pairs)
            row([
                { text: label, share: 0.2, style: STYLES.label },
                { text: value, share: 0.8, style: STYLES.cell },
            ]);
    }

    function footer(text, number) {
        const [[left], [right]] = [text, number].map((one) => typeset(doc, one, { ...STYLES.footer, width }));
        drawLine(left, MARGIN, bottom + 2 * GAP, STYLES.footer);
        drawLine(right, MARGIN + width - right.width, bottom + 2 * GAP, STYLES.footer);
    }

    const paragraphs = ['title', 'heading', 'text', 'note'].map((kind) => [kind, (text) => paragraph(text, STYLES[kind])]);
    return { blocks: { ...Object.fromEntries(paragraphs), facts, table, newPage }, footer };
}

export async function write({ title, footer = '', createdAt, blocks }) {
    const info = { Title: title, Creator: 'HR Hub', CreationDate: new Date(createdAt) };
    const doc = new PDFDocument({ size: 'A4', margin: 0, font: null, bufferPages: true, info });
    const pen = penOn(doc);
    for (const block of blocks) for (const [kind, content] of Object.entries(block)) pen.blocks[kind](content);
    const { count } = doc.bufferedPageRange();
    for (let page = 0; page < count; page++) {
        doc.switchToPage(page);
        pen.footer(footer, `${page + 1} / ${count}`);
    }
    doc.end();
    return buffer(doc);
}
