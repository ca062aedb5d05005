import { layOut } from '../platform/pdf/layout.js';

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
