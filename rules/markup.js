/* What the toolbar does to a text and its selection. Each takes and returns `{ text, start, end }`. */

const LINE_MARK = /^ *(?:#{1,6}|[-*+]|\d+[.)]) +/;

function replace({ text }, from, to, middle, [before, after] = ['', '']) {
    const start = from + before.length;
    return {
        text: text.slice(0, from) + before + middle + after + text.slice(to),
        start,
        end: start + middle.length,
    };
}

/** A selection without the spaces at its ends, or with none selected the word at the caret. */
function wordsAt({ text, start, end }) {
    const [before, chosen, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
    if (start === end)
        return [
            start - /[\p{L}\p{N}\p{M}]*$/u.exec(before)[0].length,
            end + /^[\p{L}\p{N}\p{M}]*/u.exec(after)[0].length,
        ];
    const from = end - chosen.trimStart().length;
    return [from, from + chosen.trim().length];
}

const starsIn = (text, edge) => edge.exec(text)[0].length;

/** Adds or removes one star (italic) or two (bold) around some words of one line. */
function starred(line, count) {
    const [, lead, words, trail] = /^(\s*)(.*?)(\s*)$/s.exec(line);
    const stars = Math.min(starsIn(words, /^\**/), starsIn(words, /\**$/));
    const isOn = count === 2 ? stars >= 2 : stars % 2 === 1;
    const mark = '*'.repeat(count);
    return words ? lead + (isOn ? words.slice(count, -count) : mark + words + mark) + trail : line;
}

/** `sample` is written where there is no word to mark. A mark cannot cross lines, so each line gets its own. */
export function toggleStars(field, count, sample) {
    const { text } = field;
    let [from, to] = wordsAt(field);
    const around = Math.min(starsIn(text.slice(0, from), /\**$/), starsIn(text.slice(to), /^\**/));
    [from, to] = [from - around, to + around];
    const lines = (text.slice(from, to) || sample).split('\n').map((line, at) => {
        const startsLine = at > 0 || from === 0 || text[from - 1] === '\n';
        const [mark = ''] = (startsLine && LINE_MARK.exec(line)) || [];
        return mark + starred(line.slice(mark.length), count);
    });
    const marked = lines.join('\n');
    const [, before, words, after] =
        lines.length === 1 ? /^(\**)(.*?)(\**)$/s.exec(marked) : ['', '', marked, ''];
    return replace(field, from, to, words, [before, after]);
}

const LINE_KINDS = {
    heading: { pattern: /^#+ /, markOf: () => '# ' },
    bullets: { pattern: /^ *[-*+] /, markOf: () => '- ' },
    numbers: { pattern: /^ *\d+[.)] /, markOf: (number) => `${number}. ` },
};

/** Makes the selected lines a `heading`, `bullets` or `numbers`, or plain lines if they are that already. */
export function toggleLines(field, kind) {
    const { text, start, end } = field;
    const { pattern, markOf } = LINE_KINDS[kind];
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', text[end - 1] === '\n' && end > start ? end - 1 : end);
    const all = text.slice(from, to).split('\n');
    const lines = all.length > 1 ? all.filter((line) => line.trim()) : all;
    const isOn = lines.every((line) => pattern.test(line));
    const first = Number(/(?:^|\n)(\d+)[.)] .*\n$/.exec(text.slice(0, from))?.[1] ?? 0) + 1;
    const marked = lines
        .map((line, at) => (isOn ? '' : markOf(first + at)) + line.replace(LINE_MARK, ''))
        .join('\n');
    // Without a blank line, the words below a list would join its last item.
    const below = text.slice(to + 1).split('\n')[0];
    const gap = !isOn && kind !== 'heading' && below.trim() && !LINE_MARK.test(below) ? '\n' : '';
    return replace(field, from, to, '', [marked, gap]);
}

/** A plain text as Markdown that reads the same, stars and all. */
export const escapeMarks = (text) => text.replace(/[\\*_[\]]|^#/gm, '\\$&');

/** What a person would type as a link's address, as one that opens; undefined if it is none. */
export function addressOf(typed) {
    if (/^(tel:)?\+?[\d ()./-]{3,}$/i.test(typed) && /\d/.test(typed))
        return `tel:${typed.replace(/[^\d+]/g, '')}`;
    if (/\s/.test(typed)) return undefined;
    if (/^(https?:\/\/|mailto:)./i.test(typed)) return typed;
    if (/^[^@:/]+@[^@:/]+$/.test(typed)) return `mailto:${typed}`;
    return /^[^:/]+\.[^:/]+(:\d+)?(\/.*)?$/.test(typed) ? `https://${typed}` : undefined;
}

export const selectedWords = (field) => field.text.slice(...wordsAt(field));

export function insertLink(field, { name, address }) {
    const link = `[${name.replace(/[\\[\]]/g, '\\$&')}](${address.replace(/[\\()<>]/g, '\\$&')})`;
    return replace(field, ...wordsAt(field), '', [link, '']);
}
