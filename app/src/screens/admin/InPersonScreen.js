import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import DataList from '../../components/list/DataList';
import { unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { SUBJECT_RIGHTS } from '../../components/reach/looks';
import PrintButtons from '../../components/reach/PrintButtons';
import { readerColumns } from '../../components/reach/readerColumns';
import { useLiveOptions } from '../../components/reach/useLiveReach';
import { useTelling } from '../../components/reach/useTelling';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { useInPersonQuery, useToTellInfiniteQuery } from '../../services/reach.service';
import { toastError } from '../../utils/toast';

const EMPTY = worded(() => ({
    missing: { icon: 'check', title: t('No one is missing') },
    told: {
        icon: 'comments',
        title: t('No one has been told in person'),
        hint: t('Select the people whom you have told.'),
    },
}));

/** The viewer's people whom the app has not reached: what to print for them, and the record of who was told. */
function InPersonScreen({ route: { params } }) {
    const { subjectType, id } = params;
    const standing = params.standing === 'told' ? 'told' : 'missing';
    const { timeZone } = useSession().employee.company;
    const filters = ['site', 'group', 'department'].map((kind) =>
        unitFilter(kind, SUBJECT_RIGHTS[subjectType]),
    );
    const list = useList({ sort: 'name', filters });
    const live = useLiveOptions();
    useChannel('reach');
    const subject = useInPersonQuery({ subjectType, id }, live).currentData;
    const query = useToTellInfiniteQuery({ subjectType, id, filter: { ...list.params, standing } }, live);
    const actions = useTelling(subject);

    const header = subject && (
        <>
            <Text variant="subtitle">{subject.title}</Text>
            <Stack row wrap gap="sm">
                <PrintButtons subject={{ subjectType, id }} units={list.filter} />
            </Stack>
            <Pills
                label={t('Show')}
                options={[
                    { value: 'missing', label: t('Missing') },
                    { value: 'told', label: t('Told in person') },
                ]}
                value={standing}
                onChange={(value) => list.change({ standing: value })}
            />
        </>
    );
    return (
        <Screen title={t('Tell in person')}>
            <DataList
                {...{ list, query, header }}
                actions={subject && actions}
                label={t('People')}
                search={t('Search by name or number')}
                columns={readerColumns(timeZone)}
                onOpen={subject && ((reader) => actions([reader]).find(Boolean).run().catch(toastError))}
                empty={EMPTY[standing]}
            />
        </Screen>
    );
}

export default InPersonScreen;
