import { BULLET, NUMBERING } from './lines.js';

const [LARGE, LARGER] = [1.15, 1.45];
const PARAGRAPH_GAP = 1.3;
const LONGEST_HEADING = 16;
const ENDS_A_THOUGHT = /[.:;!?؟。]["”’)]?$/;
// The dots that lead to a page number in a table of contents.
const LEADER = /(\. ?){5,}(?=\d+$)/;

const isLarge = (line, style) => line.size >= LARGE * style.size;

/** Whether a line is the wrapped rest of the one before it. */
function carriesOn(before, line, style) {
    const drop = before.y - line.y;
    const isSameType = Math.abs(before.size - line.size) < 0.1 * line.size;
    if (!isSameType || drop > PARAGRAPH_GAP * style.pitch * line.size || BULLET.test(line.words[0].text))
        return false;
    if (LEADER.test(before.text)) return false;
    const hasEnded = ENDS_A_THOUGHT.test(before.text);
    if (NUMBERING.test(line.words[0].text) && (hasEnded || (line.x <= before.blockX && before.isListed)))
        return false;
    if (before.words.at(-1).isBroken || (before.isLong && !hasEnded && /^\p{Ll}{2}/u.test(line.text)))
        return true;
    const hadRoom = before.end + line.words[0].width + 2 * line.size < before.edge;
    return !hadRoom && before.isBold === line.isBold;
}

/** A hyphen at a line's end goes only where the document also has the word whole: "re-sign" is not "resign". */
function textOf(lines, { vocabulary }) {
    const words = lines.flatMap((line) => line.words);
    const joint = ({ text, isBroken }, next) => {
        if (!isBroken) return ' ';
        return next && vocabulary.has(bare(text + next.text)) ? '' : '-';
    };
    return words
        .map((word, at) => word.text + joint(word, words[at + 1]))
        .join('')
        .trimEnd();
}

export const bare = (text) => text.toLowerCase().replace(/\P{L}/gu, '');

function blockOf(lines, style) {
    const [first] = lines;
    const text = textOf(lines, style).replace(LEADER, '… ');
    if (first.kind) return { kind: first.kind, text };
    const lead = first.words[0].text;
    const isShort = text.split(' ').length <= LONGEST_HEADING && !BULLET.test(lead);
    const isStressed = lines.every(({ isBold }) => isBold) && !style.isBold && !/[.,;]$/.test(text);
    if (isShort && (isLarge(first, style) || isStressed))
        return { kind: first.size >= LARGER * style.size ? 'title' : 'heading', text };
    if (text === lead || !(BULLET.test(lead) || NUMBERING.test(lead))) return { kind: 'paragraph', text };
    const marker = NUMBERING.test(lead) || /[–—*□✓-]/.test(lead) ? lead : '•';
    return { kind: 'item', marker, text: text.slice(lead.length).trim(), x: first.x };
}

/** An item that starts further in than the one before it lies deeper. */
function withDepths(blocks, { size }) {
    let starts = [];
    return blocks.map(({ x, ...block }) => {
        if (block.kind !== 'item') return block;
        starts = [...starts.filter((start) => start < x - size), x];
        return { ...block, depth: Math.min(starts.length - 1, 3) };
    });
}

/** A page's lines as blocks. `style` has the body text's `size`, `pitch` and `isBold`, and the document's `vocabulary`. */
export function blocksOf(lines, style) {
    const groups = [];
    for (const line of lines) {
        const group = groups.at(-1);
        const before = group && {
            ...group.at(-1),
            blockX: group[0].x + 1,
            isListed: NUMBERING.test(group[0].words[0].text),
        };
        const joins = before && before.kind === line.kind && (line.kind || carriesOn(before, line, style));
        if (joins) group.push(line);
        else groups.push([line]);
    }
    return withDepths(
        groups.map((group) => blockOf(group, style)),
        style,
    );
}
