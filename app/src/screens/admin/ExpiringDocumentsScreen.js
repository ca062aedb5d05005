import { EXPIRY_WINDOW_DAYS } from '../../../../rules/documents';
import DocumentTable, { useCategoryFilter } from '../../components/documents/DocumentTable';
import { useList } from '../../components/list/useList';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useExpiringDocumentsInfiniteQuery } from '../../services/documents.service';

function ExpiringDocumentsScreen() {
    const list = useList({ sort: 'expires', filters: [useCategoryFilter()] });
    const scope = t(
        'Within {days, number} days of their last day. Renew one with a new version, or change its date.',
        { days: EXPIRY_WINDOW_DAYS },
    );
    return (
        <Screen title={t('Expiring soon')}>
            <DocumentTable
                list={list}
                query={useExpiringDocumentsInfiniteQuery(list.params, { refetchOnMountOrArgChange: true })}
                label={t('Expiring soon')}
                header={<Strip icon="hourglass-half" text={scope} />}
                empty={{
                    icon: 'calendar-check',
                    tone: 'success',
                    title: t('Nothing expires soon'),
                    hint: t('Give a document an expiry date, and it shows here in good time.'),
                }}
            />
        </Screen>
    );
}

export default ExpiringDocumentsScreen;
