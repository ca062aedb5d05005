import { useFileRights } from '../../components/documents/useFileRights';
import DataList from '../../components/list/DataList';
import { choiceFilter, unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { personColumns } from '../../components/people/personColumns';
import Screen from '../../components/ui/Screen';
import { optionsOf, PERSON_STATUS_LOOKS } from '../../config/labels';
import { t } from '../../i18n';
import { usePeopleInfiniteQuery } from '../../services/people.service';

const columns = () => [
    ...personColumns(),
    {
        title: t('Status'),
        sort: 'status',
        width: 120,
        tags: ({ status }) => [status !== 'active' && PERSON_STATUS_LOOKS[status]],
    },
];

function EmployeeFilesScreen({ navigation }) {
    const rights = useFileRights();
    const permission = rights.length === 1 ? rights[0] : undefined;
    const filters = [
        choiceFilter('status', t('Status'), optionsOf(PERSON_STATUS_LOOKS)),
        ...['site', 'department'].map((kind) => unitFilter(kind, permission)),
    ];
    const list = useList({ sort: 'name', filters });
    return (
        <Screen title={t('Employee files')}>
            <DataList
                list={list}
                query={usePeopleInfiniteQuery({ ...list.params, permission })}
                label={t('Employee files')}
                search={t('Search by name or number')}
                columns={columns()}
                onOpen={({ id }) => navigation.navigate('Person', { id, segment: rights.at(-1) })}
                empty={{
                    icon: 'search',
                    title: t('No one matches'),
                    hint: t('Try part of a name, or an employee number.'),
                }}
            />
        </Screen>
    );
}

export default EmployeeFilesScreen;
