import bidiFactory from 'bidi-js';
import { fontFor, usualFont } from './fonts.js';

/*
 * PDFKit shapes a run of one font, script and direction. This cuts text into such runs, wraps them into lines,
 * and puts each line's runs in the order in which they are seen.
 */

const bidi = bidiFactory();
const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });
const PLAIN_LATIN = /^[ -~\xa0-\xff]*$/;

const graphemesOf = (text) => [...characters.segment(text)];

/** Runs in the order of reading. `levels` has the bidi level of each unit of the text, odd for right to left. */
function runsOf(text, levels, isBold) {
    if (PLAIN_LATIN.test(text) && !levels.some(Boolean)) return [{ text, level: 0, font: usualFont(isBold) }];
    const runs = [];
    for (const { segment, index } of graphemesOf(text)) {
        const [font, level, isLetter] = [fontFor(segment, isBold), levels[index], /\p{L}/u.test(segment)];
        const last = runs.at(-1);
        // The shaper takes a run's direction from its script, so digits and punctuation are placed one by one.
        if (isLetter && last?.isLetter && last.font === font && last.level === level) last.text += segment;
        else
            runs.push({
                text: (level % 2 && bidi.getMirroredCharacter(segment)) || segment,
                level,
                font,
                isLetter,
            });
    }
    return runs;
}

/** Rule L2 of the Unicode bidirectional algorithm, applied to runs. */
function inSeenOrder(runs) {
    const order = [...runs];
    for (let level = Math.max(0, ...runs.map((run) => run.level)); level > 0; level--)
        for (let start = 0, end = 0; start < order.length; start = ++end) {
            while (order[end]?.level >= level) end++;
            order.splice(start, end - start, ...order.slice(start, end).reverse());
        }
    return order;
}

const widthOf = (runs) => runs.reduce((sum, run) => sum + run.width, 0);

function wrapParagraph(doc, text, { width, size, isBold }) {
    // Most cells of a long table are one short run.
    if (PLAIN_LATIN.test(text)) {
        const font = usualFont(isBold);
        const run = { text, font, width: doc.font(font, size).widthOfString(text) };
        if (run.width <= width) return [{ runs: [run], width: run.width }];
    }
    const { levels, paragraphs } = bidi.getEmbeddingLevels(text);
    const measured = (start, part) =>
        runsOf(part, levels.subarray(start, start + part.length), isBold).map((run) => ({
            ...run,
            width: doc.font(run.font, size).widthOfString(run.text),
        }));
    const words = [...text.matchAll(/\S+|\s/g)].flatMap(({ 0: word, index }) => {
        const runs = measured(index, word);
        if (widthOf(runs) <= width) return [runs];
        return graphemesOf(word).map((one) => measured(index + one.index, one.segment));
    });
    const lines = [[]];
    for (const word of words) {
        if (widthOf(lines.at(-1)) + widthOf(word) <= width) lines.at(-1).push(...word);
        else lines.push(word[0].text.trim() ? [...word] : []);
    }
    const isRightToLeft = paragraphs[0]?.level === 1;
    return lines.map((runs) => ({ runs: inSeenOrder(runs), width: widthOf(runs), isRightToLeft }));
}

/** Text as lines no wider than `style.width`: `{ runs: [{ text, font, width }], width, isRightToLeft }`. */
export const typeset = (doc, text, style) =>
    text
        .normalize()
        .split(/\r\n|[\n\r\u2028\u2029]/)
        .flatMap((paragraph) => wrapParagraph(doc, paragraph.replace(/\p{Cc}/gu, ' '), style));
