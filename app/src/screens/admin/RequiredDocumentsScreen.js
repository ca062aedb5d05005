import { standingColumns } from '../../components/collecting/standingColumns';
import { STANDING_LOOKS } from '../../components/collecting/standingLooks';
import DataList from '../../components/list/DataList';
import { choiceFilter, unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { confirm, offer } from '../../components/ui/dialogs';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { t } from '../../i18n';
import {
    useRequiredDocumentsInfiniteQuery,
    useSharedDocumentRequestsQuery,
    useStopAskingMutation,
} from '../../services/collecting.service';
import { report } from '../../utils/toast';

const filtersOf = (requests = []) => [
    choiceFilter(
        'requestId',
        t('Document'),
        requests.map(({ id, title }) => ({ value: id, label: title })),
    ),
    choiceFilter('standing', t('Status'), optionsOf(STANDING_LOOKS)),
    ...['site', 'department'].map((kind) => unitFilter(kind, 'documents')),
];

const stopQuestion = ({ title }) => ({
    title: t('Stop asking for “{title}”?', { title }),
    message: t('No one is asked for it or its renewal any more. What you accepted stays in their files.'),
    action: t('Stop asking'),
    danger: true,
});

/** The counts come once a document is chosen. */
const Standings = ({ counts, list }) => (
    <Pills
        scroll
        label={t('Status')}
        value={list.filter.standing}
        onChange={(standing) => list.change({ standing })}
        options={[
            { value: undefined, label: t('All') },
            ...optionsOf(STANDING_LOOKS).map(({ value, label }) => ({
                value,
                label,
                count: counts?.[value],
            })),
        ]}
    />
);

function RequiredDocumentsScreen({ navigation }) {
    const list = useList({ sort: 'name', filters: filtersOf(useSharedDocumentRequestsQuery().data?.items) });
    const query = useRequiredDocumentsInfiniteQuery(list.params, { refetchOnMountOrArgChange: true });
    const [stopAsking] = useStopAskingMutation();
    const counts = query.data?.pages[0].counts;
    function open(row) {
        if (row.submissionId) return navigation.navigate('Submission', { id: row.submissionId });
        return offer(row.title, [
            row.documentId && {
                title: t('View it'),
                icon: 'file-alt',
                run: () => navigation.navigate('Document', { id: row.documentId }),
            },
            {
                title: row.employee.fullName,
                icon: 'user',
                run: () => navigation.navigate('Person', { id: row.employee.id, segment: 'documents' }),
            },
            row.can.stopAsking && {
                title: t('Stop asking'),
                icon: 'ban',
                tone: 'error',
                run: async () => (await confirm(stopQuestion(row))) && report(stopAsking(row.requestId)),
            },
        ]);
    }
    return (
        <Screen
            title={t('Required documents')}
            add={{ label: t('Ask for a document'), onPress: () => navigation.navigate('AskForDocument') }}
        >
            <DataList
                {...{ list, query }}
                label={t('Required documents')}
                search={t('Search people')}
                columns={standingColumns()}
                header={<Standings counts={counts} list={list} />}
                exportUrl="/required-documents/export"
                onOpen={open}
                empty={{
                    icon: 'clipboard-check',
                    title: t('Nothing to show'),
                    hint: t('Ask for a document, such as a licence or a permit, or remove a filter.'),
                }}
            />
        </Screen>
    );
}

export default RequiredDocumentsScreen;
