import { PDFArray, PDFDict, PDFName, PDFRawStream, PDFRef, decodePDFRawStream } from '@cantoo/pdf-lib';

const name = PDFName.of;
const INHERITED = ['MediaBox', 'CropBox', 'Rotate'].map(name);
const OWN = ['UserUnit', 'Group', 'Contents', 'Annots'].map(name);
const RESOURCE_KINDS = 'XObject Font ExtGState Pattern Shading ColorSpace Properties'.split(' ').map(name);
// These lead out of the page, to the document and so to everyone else in it.
const OUTWARD = new Set(
    'Parent Kids Dest A AA PA Popup IRT Metadata PieceInfo StructParent StructParents AF FS Ref OC SV Opt'
        .split(' ')
        .map(name),
);
const FROM_FIELD = ['FT', 'Ff', 'V', 'DA', 'Q'].map(name);
const DOCUMENT_TYPES = new Set(['Page', 'Pages', 'Catalog', 'Sig'].map(name));
const DEFAULT_COLOURS = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'].map(name);
const [RESOURCES, XOBJECT] = [name('Resources'), name('XObject')];
const NAME_IN_CONTENT = /\/([^\s/()<>[\]{}%]+)(\s+Do\b|\s+$)?/g;

const namesCache = new WeakMap();

/** The names in a content stream: `all` of them, and those `drawn` as pictures or forms. */
function namesIn(stream) {
    if (!namesCache.has(stream)) {
        const names = { all: new Set(), drawn: new Set() };
        const content = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
        for (const [, text, isDrawn] of content.matchAll(NAME_IN_CONTENT)) {
            names.all.add(name(text));
            // A page's content may be cut into streams between a name and its operator.
            if (isDrawn) names.drawn.add(name(text));
        }
        namesCache.set(stream, names);
    }
    return namesCache.get(stream);
}

/**
 * Copies pages between two pdf-lib contexts with only what each page draws. A plain copy takes every resource
 * that the page lists, and programs often list those of all pages.
 */
export function pageCopier(source, target) {
    const copies = new Map();
    const streamsIn = (object) => {
        const found = source.lookup(object);
        const members = found instanceof PDFDict ? found.values() : (found?.asArray?.() ?? [found]);
        return members.map((member) => source.lookup(member)).filter((one) => one instanceof PDFRawStream);
    };

    function usedResources(listed, streams) {
        const resources = source.lookup(listed);
        const used = PDFDict.withContext(target);
        const contents = new Set(streams);
        for (const stream of contents) {
            const { all, drawn } = namesIn(stream);
            for (const kind of resources instanceof PDFDict ? RESOURCE_KINDS : []) {
                const offered = resources.lookup(kind);
                if (!(offered instanceof PDFDict)) continue;
                if (!used.has(kind)) used.set(kind, PDFDict.withContext(target));
                for (const key of kind === XOBJECT ? drawn : [...all, ...DEFAULT_COLOURS]) {
                    if (!offered.has(key)) continue;
                    used.get(kind).set(key, copy(offered.get(key)));
                    // A form with no resources of its own draws with these.
                    const form = offered.lookup(key);
                    if (form?.dict?.get?.(name('Subtype')) === name('Form') && !form.dict.has(RESOURCES))
                        contents.add(form);
                }
            }
        }
        return used;
    }

    function copyDict(dict, streams) {
        // A table of glyphs may have one that is called "A".
        const isTable = dict.values().every((value) => source.lookup(value) instanceof PDFRawStream);
        const result = PDFDict.withContext(target);
        for (const [key, value] of dict.entries()) {
            if (!isTable && OUTWARD.has(key)) continue;
            result.set(key, key === RESOURCES ? usedResources(value, streams) : copy(value));
        }
        // A form field's box may take its value from the field above it, which has other pages' boxes too.
        const field = dict.lookup(name('Subtype')) === name('Widget') && dict.lookup(name('Parent'));
        for (const key of field instanceof PDFDict ? FROM_FIELD : [])
            if (!dict.has(key) && field.has(key)) result.set(key, copy(field.get(key)));
        return result;
    }

    function copy(object) {
        if (object instanceof PDFRef) {
            if (!copies.has(object)) {
                copies.set(object, target.nextRef());
                target.assign(copies.get(object), copy(source.lookup(object)));
            }
            return copies.get(object);
        }
        if (object instanceof PDFRawStream)
            return PDFRawStream.of(copyDict(object.dict, [object]), object.contents);
        if (object instanceof PDFArray) return target.obj(object.asArray().map(copy));
        if (!(object instanceof PDFDict)) return object ?? target.obj(null);
        if (DOCUMENT_TYPES.has(object.lookup(name('Type')))) return target.obj(null);
        const glyphs = object.has(RESOURCES) ? streamsIn(object.get(name('CharProcs'))) : [];
        return copyDict(object, glyphs);
    }

    return {
        copy,
        /** Fills the dictionary of a new page from that of an old one. */
        copyPage(from, to) {
            for (const key of [...INHERITED, ...OWN]) {
                const value = INHERITED.includes(key) ? from.getInheritableAttribute(key) : from.get(key);
                if (value) to.set(key, copy(value));
            }
            const contents = streamsIn(from.get(name('Contents')));
            to.set(RESOURCES, usedResources(from.getInheritableAttribute(RESOURCES), contents));
        },
    };
}
