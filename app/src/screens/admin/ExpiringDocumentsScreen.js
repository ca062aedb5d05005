import DocumentCard from '../../components/documents/DocumentCard';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useExpiringDocumentsInfiniteQuery } from '../../services/documents.service';

const noneExpiring = () => ({
    icon: 'calendar-check',
    tone: 'success',
    title: t('Nothing expires soon'),
    hint: t('Give a document an expiry date, and it shows here in good time.'),
});

const ExpiringDocumentsScreen = () => (
    <Screen title={t('Expiring soon')}>
        <PagedList
            query={useExpiringDocumentsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
            header={
                <Strip
                    icon="hourglass-half"
                    text={t(
                        'Within 30 days of their last day. Renew one with a new version, or change its date.',
                    )}
                />
            }
            renderItem={({ item }) => <DocumentCard asHr document={item} />}
            empty={noneExpiring()}
        />
    </Screen>
);

export default ExpiringDocumentsScreen;
