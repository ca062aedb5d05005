import { useSelector } from 'react-redux';
import { selectOwnDocument, useDocumentQuery } from '../../services/documents.service';
import { usePins } from './usePins';

// A list that an earlier release kept on the device lacks these.
const AS_READER = { isAddressed: true, can: {} };

/** The query for a document. Until the server answers, the person's own list stands in, so it opens at once and offline. */
export function useDocument(id) {
    const query = useDocumentQuery(id);
    const pinned = usePins().find((pin) => pin.id === id);
    const listed = useSelector((state) => selectOwnDocument(state, id)) ?? pinned;
    return { ...query, currentData: query.currentData ?? (listed && { ...AS_READER, ...listed }) };
}
