import { judgeFile } from '../core/batches/guard/ownership.js';
import { IN_ENGLISH } from '../platform/languages.js';
import { layOut } from '../platform/pdf/layout.js';
import { word } from '../platform/wording.js';

const wordsOn = (line, row) =>
    line.split('\t').map((text, column) => ({ text, x: column * 100, y: -row * 14, width: 80, size: 10 }));

/** The cells of a page that is written with a tab between columns. A column may be empty. */
export const cellsOf = (page) =>
    layOut(
        page
            .split('\n')
            .flatMap(wordsOn)
            .filter(({ text }) => text),
    );

/** In words, why the guard would hold these read pages back from `owner`, or null. */
export function objectionTo(owner, pages, options) {
    const { hold } = judgeFile(owner, pages, options);
    return hold && word(hold.reason, IN_ENGLISH);
}

export const confirms = (owner, pages) => judgeFile(owner, pages).isChecked;
