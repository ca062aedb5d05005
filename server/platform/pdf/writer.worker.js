import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';
import { drawQr } from './qr.js';
import { typeset } from './typeset.js';

const MARGIN = 56;
const GAP = 8;
const LOGO = { width: 120, height: 36 };
const DRAWING_HEIGHT = 80;
const LINE_HEIGHT = 1.45;
const [INK, FAINT, RULE] = ['#111827', '#4b5563', '#d1d5db'];

const STYLES = {
    banner: { size: 28, isBold: true, isCentred: true, before: 12 },
    lead: { size: 13, before: 10 },
    caption: { size: 11, isCentred: true, before: 4 },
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

/** Returns what draws a company's logo and name above a page. */
function letterheadDrawer(doc, { name, logo }) {
    const image = logo && doc.openImage(Buffer.from(logo));
    const scale = image && Math.min(LOGO.width / image.width, LOGO.height / image.height);
    const indent = image ? image.width * scale + GAP : 0;
    const lines = typeset(doc, name, { ...STYLES.heading, width: WIDTH - indent });
    const [middle, step] = [MARGIN, STYLES.heading.size * 1.25];
    return () => {
        if (image) doc.image(image, MARGIN, middle - (image.height * scale) / 2, { scale });
        lines.forEach((line, at) =>
            drawLine(doc, line, MARGIN + indent, middle + (at - lines.length / 2) * step, STYLES.heading),
        );
    };
}

/** Lays blocks out as pages, each a list of things to draw. Drawing waits until the pages can be counted. */
function paginate(doc, blocks, { top, isRightToLeft }) {
    const pages = [[]];
    let y = top;

    const place = (...line) => pages.at(-1).push(() => drawLine(doc, ...line));

    function newPage() {
        pages.push([]);
        y = top;
    }

    /** Starts a page unless this one has `height` left, and says whether it did. */
    function makeRoom(height) {
        const isFull = y > top && y + height > BOTTOM;
        if (isFull) newPage();
        return isFull;
    }

    // Letters repeat the same paragraphs on every page.
    const known = new Map();
    function linesOf(text, style) {
        const key = `${style.size} ${style.isBold} ${text}`;
        return known.get(key) ?? known.set(key, typeset(doc, text, { ...style, width: WIDTH })).get(key);
    }

    function paragraph(text, style) {
        if (y > top) y += style.before;
        if (style.isBold) makeRoom(style.size * 6);
        for (const line of linesOf(text, style)) {
            makeRoom(style.size * LINE_HEIGHT);
            const indent = style.isCentred ? 0.5 : Number(Boolean(line.isRightToLeft));
            place(line, MARGIN + indent * (WIDTH - line.width), y, style);
            y += style.size * LINE_HEIGHT;
        }
    }

    /** Cells are `{ text, share, style }`. `onNewPage` draws what goes above a row that starts a page. */
    function row(cells, onNewPage, leastHeight = 0) {
        const set = cells.map(({ text, share, style }) =>
            typeset(doc, text, { ...style, width: share * WIDTH - GAP }),
        );
        const step = STYLES.cell.size * LINE_HEIGHT;
        const height = Math.max(leastHeight, ...set.map((lines) => lines.length * step));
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

    function table({ columns, rows, rowHeight }) {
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
            row(cellsOf(texts, STYLES.cell), head, rowHeight);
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

    function qr({ text, size = 180 }) {
        makeRoom(size + GAP);
        const at = y + GAP;
        pages.at(-1).push(() => drawQr(doc, text, (PAGE_WIDTH - size) / 2, at, size));
        y = at + size;
    }

    function drawing({ path, width, height }) {
        const scale = DRAWING_HEIGHT / height;
        makeRoom(DRAWING_HEIGHT);
        const [x, top] = [isRightToLeft ? MARGIN + WIDTH - width * scale : MARGIN, y];
        pages
            .at(-1)
            .push(() =>
                doc
                    .save()
                    .translate(x, top)
                    .scale(scale)
                    .path(path)
                    .lineWidth(4)
                    .lineCap('round')
                    .lineJoin('round')
                    .stroke(INK)
                    .restore(),
            );
        y += DRAWING_HEIGHT;
    }

    const others = { drawing, facts, table, qr, newPage };
    for (const [kind, content] of blocks.flatMap(Object.entries))
        if (others[kind]) others[kind](content);
        else paragraph(content, STYLES[kind]);
    return pages;
}

export function write({ title, letterhead, footer = '', createdAt, blocks, isRightToLeft }) {
    const info = { Title: title, Creator: 'HR Hub', CreationDate: new Date(createdAt) };
    const doc = new PDFDocument({ font: null, autoFirstPage: false, info });
    const drawLetterhead = letterhead && letterheadDrawer(doc, letterhead);
    const top = MARGIN + (letterhead ? LOGO.height + GAP : 0);
    const pages = paginate(doc, blocks, { top, isRightToLeft });
    pages.forEach((page, index) => {
        doc.addPage({ size: [PAGE_WIDTH, PAGE_HEIGHT], margin: 0 });
        page.forEach((draw) => draw());
        drawLetterhead?.();
        if (footer !== null) drawFooter(doc, footer, `${index + 1} / ${pages.length}`);
    });
    doc.end();
    return buffer(doc);
}
