import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { localFileOf } from './fileInput.web';

const promised = (start) => new Promise(start);

async function filesUnder(entry) {
    if (entry.name.startsWith('.')) return [];
    if (entry.isFile) return [await promised(entry.file.bind(entry))];
    const reader = entry.createReader();
    const files = [];
    // A folder is read a hundred entries at a time.
    for (let some; (some = await promised(reader.readEntries.bind(reader))).length > 0;)
        files.push(...(await Promise.all(some.map(filesUnder))).flat());
    return files;
}

function filesOf(item) {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesUnder(entry) : [item.getAsFile()];
}

/** While this screen shows, the page takes dropped files and folders. `onDrop` gets a promise of local files. */
export function useFileDrop(onDrop) {
    const [isOver, setOver] = useState(false);
    const isFocused = useIsFocused();
    const latest = useRef();
    latest.current = onDrop;
    useEffect(() => {
        if (!isFocused) return undefined;
        const listening = new AbortController();
        const on = (type, handle) =>
            window.addEventListener(
                type,
                (event) => {
                    if (!event.dataTransfer?.types.includes('Files')) return;
                    event.preventDefault();
                    handle(event);
                },
                { signal: listening.signal },
            );
        on('dragover', () => setOver(true));
        on('dragleave', ({ relatedTarget }) => relatedTarget || setOver(false));
        on('drop', ({ dataTransfer }) => {
            setOver(false);
            const found = [...dataTransfer.items].filter(({ kind }) => kind === 'file').map(filesOf);
            latest.current(Promise.all(found).then((lists) => lists.flat().map(localFileOf)));
        });
        return () => listening.abort();
    }, [isFocused]);
    return isOver;
}
