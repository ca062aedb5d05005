import { posix } from 'node:path';
import { safeFileName } from '../../../rules/files.js';

/** A path for each entry. Names that would collide, on a disk that ignores case too, are numbered. */
export function pathsOf(entries) {
    const taken = new Set();
    const repeats = new Map();
    return entries.map(({ folder, name }) => {
        const first = (folder ? [folder, name] : [name]).map(safeFileName).join('/');
        const ending = posix.extname(first);
        const stem = first.slice(0, first.length - ending.length);
        let path = first;
        while (taken.has(path.toLowerCase())) {
            const number = (repeats.get(first) ?? 1) + 1;
            repeats.set(first, number);
            path = `${stem} (${number})${ending}`;
        }
        taken.add(path.toLowerCase());
        return path;
    });
}

/** Streams stored files as a ZIP, with `read(file)` for one at a time. Entries are `{ file or bytes, name, folder? }`. */
export async function zipOf(entries, read) {
    const { ZipFile } = await import('yazl');
    const zip = new ZipFile();
    const output = zip.outputStream;
    const fail = (error) => output.destroy(error);
    let reading;
    zip.on('error', fail);
    output.on('close', () => reading?.destroy());

    const size = await new Promise((resolve) => {
        pathsOf(entries).forEach((path, index) => {
            const { file, bytes } = entries[index];
            if (bytes) return zip.addBuffer(bytes, path, { compress: false });
            const { variants, createdAt } = file;
            // PDFs are compressed already, and a stored entry has a size that is known beforehand.
            const options = { compress: false, size: variants.full.size, mtime: new Date(createdAt) };
            zip.addReadStreamLazy(path, options, (deliver) =>
                read(file).then((stream) => {
                    reading = stream.on('error', fail);
                    return output.destroyed ? stream.destroy() : deliver(null, stream);
                }, deliver),
            );
        });
        zip.end({}, resolve);
    });
    return { body: output, size };
}
