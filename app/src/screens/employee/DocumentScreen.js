import PdfPane from '../../components/documents/PdfPane';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useDocumentQuery } from '../../services/documents.service';

function DocumentScreen({ route }) {
    const query = useDocumentQuery(route.params.id);
    return (
        <Screen title={query.data?.title ?? 'Document'}>
            <Loaded query={query}>{({ fileId }) => <PdfPane key={fileId} fileId={fileId} />}</Loaded>
        </Screen>
    );
}

export default DocumentScreen;
