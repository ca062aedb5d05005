import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { useDocumentVersionsInfiniteQuery } from '../../services/documents.service';
import { dayLabel, factsLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Loaded from '../ui/Loaded';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';

/** A document's versions with their notes. `canOpen` lets HR read the replaced files. */
function VersionHistory({ document, canOpen }) {
    const navigation = useNavigation();
    const query = useDocumentVersionsInfiniteQuery(document.id);
    function renderVersion({ fileId, version, note, uploaderName, uploadedAt }) {
        const isCurrent = version === document.version;
        const open = () =>
            navigation.navigate('File', { fileId, title: t('Version {version}', { version }) });
        return (
            <MenuRow
                key={version}
                title={t('Version {version}', { version })}
                hint={[note, factsLabel([dayLabel(uploadedAt), uploaderName])].filter(Boolean).join('\n')}
                trailing={
                    isCurrent && !document.recalledAt ? (
                        <Tag label={t('Current')} tone="success" />
                    ) : undefined
                }
                onPress={canOpen && !isCurrent ? open : undefined}
            />
        );
    }
    return (
        <TitledGroup flush title={t('Versions')} icon="history" tone="violet">
            <Loaded query={query}>
                {({ pages }) => pages.flatMap(({ items }) => items).map(renderVersion)}
            </Loaded>
            {query.hasNextPage && (
                <ActionButton
                    kind="plain"
                    small
                    title={t('Show earlier')}
                    busy={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
        </TitledGroup>
    );
}

export default VersionHistory;
