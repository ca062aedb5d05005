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

const [PAGE_WIDTH, PAGE_HEIGHT] = [595.28, 841.89];
const WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BOTTOM = PAGE_HEIGHT - MARGIN;

function drawLine(doc, { runs }, x, top, { size, color = INK }) {
    doc.fillColor(color);
    for (const run of runs) {
        doc.font(run.font, size).text(run.text, x, top + size, { lineBreak: false, baseline: 'alphabetic' });
        x += run.width;
    }
}

function drawFooter(doc, ...texts) {
    const [[left], [right]] = texts.map((text) => typeset(doc, text, { ...STYLES.footer, width: WIDTH }));
    drawLine(doc, left, MARGIN, BOTTOM + 2 * GAP, STYLES.footer);
    drawLine(doc, right, MARGIN + WIDTH - right.width, BOTTOM + 2 * GAP, STYLES.footer);
}

/** Lays blocks out as pages, each a list of things to draw. Drawing waits until the pages can be counted. */
function paginate(doc, blocks, isRightToLeft) {
    const pages = [[]];
    let y = MARGIN;

    const place = (...line) => pages.at(-1).push(() => drawLine(doc, ...line));

    function newPage() {
        pages.push([]);
        y = MARGIN;
    }

    /** Starts a page unless this one has `height` left, and says whether it did. */
    function makeRoom(height) {
        const isFull = y > MARGIN && y + height > BOTTOM;
        if (isFull) newPage();
        return isFull;
    }

    function paragraph(text, style) {
        if (y > MARGIN) y += style.before;
        if (style.isBold) makeRoom(style.size * 6);
        for (const line of typeset(doc, text, { ...style, width: WIDTH })) {
            makeRoom(style.size * LINE_HEIGHT);
            place(line, MARGIN + (line.isRightToLeft ? WIDTH - line.width : 0), y, style);
            y += style.size * LINE_HEIGHT;
        }
    }

    /** Cells are `{ text, share, style }`. `onNewPage` draws what goes above a row that starts a page. */
    function row(cells, onNewPage) {
        const set = cells.map(({ text, share, style }) =>
            typeset(doc, text, { ...style, width: share * WIDTH - GAP }),
        );
        const step = STYLES.cell.size * LINE_HEIGHT;
        const height = Math.max(...set.map((lines) => lines.length)) * step;
        if (makeRoom(height + GAP)) onNewPage?.();
        let x = MARGIN;
        cells.forEach(({ share, style }, at) => {
            set[at].forEach((line, index) =>
                place(line, isRightToLeft ? PAGE_WIDTH - x - line.width : x, y + 2 + index * step, style),
            );
            x += share * WIDTH;
        });
        y += height + 3;
    }

    const rule = (at = y) =>
        pages.at(-1).push(() =>
            doc
                .moveTo(MARGIN, at)
                .lineTo(MARGIN + WIDTH, at)
                .lineWidth(0.4)
                .stroke(RULE),
        );

    function table({ columns, rows }) {
        const cellsOf = (texts, style) => columns.map(({ share }, at) => ({ text: texts[at], share, style }));
        const head = () => {
            row(
                cellsOf(
                    columns.map(({ title }) => title),
                    STYLES.head,
                ),
            );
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

    const others = { facts, table, newPage };
    for (const [kind, content] of blocks.flatMap(Object.entries))
        if (others[kind]) others[kind](content);
        else paragraph(content, STYLES[kind]);
    return pages;
}

export function write({ title, footer = '', createdAt, blocks, isRightToLeft }) {
    const info = { Title: title, Creator: 'HR Hub', CreationDate: new Date(createdAt) };
    const doc = new PDFDocument({ font: null, autoFirstPage: false, info });
    const pages = paginate(doc, blocks, isRightToLeft);
    pages.forEach((page, index) => {
        doc.addPage({ size: [PAGE_WIDTH, PAGE_HEIGHT], margin: 0 });
        page.forEach((draw) => draw());
        drawFooter(doc, footer, `${index + 1} / ${pages.length}`);
    });
    doc.end();
    return buffer(doc);
}
