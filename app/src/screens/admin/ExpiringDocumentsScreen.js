import { EXPIRY_WINDOW_DAYS } from '../../../../rules/documents';
import DocumentCard from '../../components/documents/DocumentCard';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { useExpiringDocumentsInfiniteQuery } from '../../services/documents.service';

const SCOPE = `Within ${EXPIRY_WINDOW_DAYS} days of their last day. Renew one with a new version, or change its date.`;

const EMPTY = {
    icon: 'calendar-check',
    tone: 'success',
    title: 'Nothing expires soon',
    hint: 'Give a document an expiry date, and it shows here in good time.',
};

const ExpiringDocumentsScreen = () => (
    <Screen title="Expiring soon">
        <PagedList
            query={useExpiringDocumentsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
            header={<Strip icon="hourglass-half" text={SCOPE} />}
            renderItem={({ item }) => <DocumentCard asHr document={item} />}
            empty={EMPTY}
        />
    </Screen>
);

export default ExpiringDocumentsScreen;
