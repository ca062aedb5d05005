import { useRoute } from '@react-navigation/native';
import { useDocumentQuery } from '../../services/documents.service';
import Loaded from '../ui/Loaded';
import Screen from '../ui/Screen';

/** Renders the screen `children(document)` once the document in the address has loaded. */
function WithDocument({ title, children }) {
    const query = useDocumentQuery(useRoute().params.id);
    if (query.currentData) return children(query.currentData);
    return (
        <Screen title={title}>
            <Loaded query={query} />
        </Screen>
    );
}

export default WithDocument;
