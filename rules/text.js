const LETTERS_WITHOUT_MARKS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
// Chinese, Japanese and Thai put no spaces between words, so each of their characters is a word.
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

const isAscii = (text) => !/[^\n\t -~]/.test(text);

/** Lower case without accents: the form in which names and words are compared. */
export function foldText(text) {
    if (isAscii(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[ßøłđæœıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter])
        .normalize('NFC');
}

/** The folded words of a text, in order. */
export function wordsOf(text) {
    if (isAscii(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
    return (
        foldText(text)
            .replace(UNSPACED, ' $& ')
            .match(/[\p{L}\p{N}\p{M}]+/gu) ?? []
    );
}

/** The words of a formatted text's blocks (see markdown.js). The items of a list keep their bullets and numbers. */
export const textOfBlocks = (blocks) =>
    blocks
        .map(({ kind, marker, spans }, at) => {
            const gap = kind === 'item' && blocks[at - 1]?.kind === 'item' ? '\n' : '\n\n';
            return (
                (at > 0 ? gap : '') + (marker ? `${marker} ` : '') + spans.map(({ text }) => text).join('')
            );
        })
        .join('');

/** One line of at most `length` characters. */
export const excerpt = (text, length = 120) => {
    const characters = [...text.replace(/\s+/g, ' ').trim()];
    return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : characters.join('');
};
