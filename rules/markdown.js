import MarkdownIt from 'markdown-it';
import { textOfBlocks } from './text.js';

/*
 * Reads a formatted text as blocks of `{ kind, spans, depth?, marker? }`. A kind is `heading`, `paragraph` or `item`,
 * and a span is `{ text, bold?, italic?, href? }`. Whatever else Markdown has, HTML included, stays as it was typed.
 * Readers get their blocks from the server, so only the announcement form downloads this parser.
 */

const OPENABLE = /^(https?:\/\/|mailto:|tel:)\S/i;
const BULLET = '•';
// The parser drops what is nested 20 levels deep, so a text that comes near is left unformatted.
const DEEPEST_LEVEL = 16;

const parser = new MarkdownIt('zero').enable(['heading', 'list', 'emphasis', 'link', 'escape', 'newline']);
parser.validateLink = (address) => OPENABLE.test(address);

function spansOf(tokens) {
    const spans = [];
    const open = { strong: 0, em: 0, a: 0 };
    let href;
    for (const token of tokens) {
        if (token.nesting) {
            open[token.tag] += token.nesting;
            if (token.tag === 'a') href = token.attrGet('href');
            continue;
        }
        const text = token.tag === 'br' ? '\n' : token.content;
        const marks = {
            ...(open.strong > 0 && { bold: true }),
            ...(open.em > 0 && { italic: true }),
            ...(href && { href }),
        };
        const last = spans.at(-1);
        if (last && ['bold', 'italic', 'href'].every((mark) => last[mark] === marks[mark])) last.text += text;
        else if (text) spans.push({ text, ...marks });
    }
    return spans;
}

function parse(text) {
    const tokens = parser.parse(text, {});
    if (tokens.some(({ level }) => level > DEEPEST_LEVEL)) return [{ kind: 'paragraph', spans: [{ text }] }];
    const blocks = [];
    const nextNumbers = [];
    let marker;
    tokens.forEach((token, at) => {
        if (token.type === 'bullet_list_open') nextNumbers.push(null);
        if (token.type === 'ordered_list_open') nextNumbers.push(Number(token.attrGet('start') ?? 1));
        if (token.type.endsWith('_list_close')) nextNumbers.pop();
        const depth = nextNumbers.length - 1;
        if (token.type === 'list_item_open')
            marker = nextNumbers[depth] === null ? BULLET : `${nextNumbers[depth]++}.`;
        if (token.type !== 'inline') return;
        const spans = spansOf(token.children);
        if (spans.length === 0) return;
        if (depth >= 0) blocks.push({ kind: 'item', depth, marker, spans });
        else blocks.push({ kind: tokens[at - 1].type === 'heading_open' ? 'heading' : 'paragraph', spans });
        // An item's further paragraphs stand under its first.
        marker = '';
    });
    return blocks;
}

const MOST_REMEMBERED = 500;

const remembered = new Map();

/** Every reaction and every reader's notice asks for the same few texts, so callers share a result and must not change it. */
export function blocksOf(text) {
    if (remembered.has(text)) return remembered.get(text);
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    return remembered.set(text, parse(text)).get(text);
}

/** The words alone of a `{ text, format }`. */
export const plainText = ({ text, format }) => (format === 'markdown' ? textOfBlocks(blocksOf(text)) : text);

/** Whether a text would look any different as Markdown. */
export function hasFormatting(text) {
    const blocks = blocksOf(text);
    const unspaced = (words) => words.replace(/\s/g, '');
    return (
        blocks.some(({ kind }) => kind !== 'paragraph') || unspaced(textOfBlocks(blocks)) !== unspaced(text)
    );
}
