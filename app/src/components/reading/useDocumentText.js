import { useEffect, useState } from 'react';
import { call, isPassing } from '../../services/http.service';
import { keepText, keptText } from '../../store/openedFiles';
import { backoffMs, pause } from '../../utils/timing';

const UNREAD = { state: 'pending', pages: [] };

/**
 * The `{ state, pages }` of an open document's text, or undefined at first. It is asked for again while the server
 * is still reading the file or is out of reach. That of the person's own document stays on the device with its file.
 */
export function useDocumentText({ id, fileId, isAddressed }) {
    const [text, setText] = useState();
    useEffect(() => {
        let isCurrent = true;
        const fetchText = () =>
            call({ url: `/documents/${id}/text`, params: { fileId } }).catch((error) =>
                isPassing(error) ? UNREAD : { ...UNREAD, state: 'none' },
            );
        async function load() {
            const kept = isAddressed && (await keptText(fileId));
            if (kept) return setText(kept);
            for (let tries = 0; isCurrent; tries++) {
                const fetched = await fetchText();
                setText(fetched.state === 'pending' ? UNREAD : fetched);
                if (fetched.state !== 'pending') return isAddressed && fetched.fileId && keepText(fetched);
                await pause(backoffMs(tries));
            }
        }
        load();
        return () => void (isCurrent = false);
    }, [id, fileId, isAddressed]);
    return text;
}
