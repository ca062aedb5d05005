import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { openSync } = require('fontkit');

const NOTO_FAMILIES = ['devanagari', 'bengali', 'tamil', 'thai', 'sc', 'kr'];

/** A font file that is opened on first use. `mayHave(codePoint)` saves opening it in vain. */
function face(path, { mayHave = () => true, isVariable = false } = {}) {
    let font;
    function open() {
        if (font) return font;
        const file = openSync(require.resolve(path));
        return (font = isVariable ? file.getVariation({ wght: 400 }) : file);
    }
    return { open, has: (point) => mayHave(point) && open().hasGlyphForCodePoint(point) };
}

/** A Noto family comes in slices, each with its ranges written as in CSS. */
function notoSlices(family) {
    const name = `noto-sans-${family}`;
    const slices = JSON.parse(readFileSync(require.resolve(`@fontsource-variable/${name}/unicode.json`)));
    return Object.entries(slices).map(([slice, list]) => {
        const ranges = list
            .split(',')
            .map((range) => range.match(/(?<=[+-])\w+/g).map((hex) => parseInt(hex, 16)));
        return face(
            `@fontsource-variable/${name}/files/${name}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
            {
                mayHave: (point) => ranges.some(([first, last = first]) => point >= first && point <= last),
                isVariable: true,
            },
        );
    });
}

// DejaVu has Latin, Greek, Cyrillic, Armenian, Georgian, Arabic and Hebrew. Unifont is coarse, but has nearly all else.
const fallbacks = [
    ...NOTO_FAMILIES.flatMap(notoSlices),
    face('@fontsource/unifontex/files/unifontex-latin-400-normal.woff'),
];
const [PLAIN, BOLD] = ['DejaVuSans', 'DejaVuSans-Bold'].map((name) =>
    face(`dejavu-fonts-ttf/ttf/${name}.ttf`),
);

export const usualFont = (isBold) => (isBold ? BOLD : PLAIN).open();

/** The first font that has all of a character with its marks, or failing that its letter. Only DejaVu has a bold. */
export function fontFor(grapheme, isBold) {
    const points = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].map((one) =>
        one.codePointAt(0),
    );
    const faces = [isBold ? BOLD : PLAIN, ...fallbacks];
    const best = faces.find(({ has }) => points.every(has)) ?? faces.find(({ has }) => has(points[0]));
    return (best ?? faces[0]).open();
}
