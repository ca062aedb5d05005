import { useMemo } from 'react';
import RequestCard from '../../components/requests/RequestCard';
import RequestHeading from '../../components/requests/RequestHeading';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import QueuedStatus from '../../components/ui/QueuedStatus';
import Screen from '../../components/ui/Screen';
import { useQueued } from '../../hooks/useQueued';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { useOwnRequestsInfiniteQuery } from '../../services/requests.service';

const EMPTY = worded(() => ({
    icon: 'paper-plane',
    title: t('No requests yet'),
    hint: t('Ask HR for time off, a document, a change to your details or an answer about pay.'),
}));

function RequestsScreen({ navigation }) {
    const { employee } = useSession();
    const own = useOwnRequestsInfiniteQuery(employee.id);
    const queued = useQueued('request');
    const requests = useMemo(() => {
        const sent = own.data?.pages.flatMap(({ items }) => items) ?? [];
        const unsent = queued.filter(({ body }) => !sent.some(({ id }) => id === body.id));
        return [...unsent.map((write) => ({ ...write.body, write })).reverse(), ...sent];
    }, [own.data, queued]);
    const renderRequest = ({ item }) =>
        item.write ? (
            <Card edge={item.write.error ? 'error' : 'warning'}>
                <RequestHeading request={item} />
                <QueuedStatus
                    item={item.write}
                    onEdit={() => navigation.navigate('NewRequest', { slot: item.write.slot })}
                />
            </Card>
        ) : (
            <RequestCard request={item} />
        );
    const toQueue = employee.permissions?.includes('requests') ? (
        <Card flush>
            <MenuRow
                icon="inbox"
                tone="warning"
                title={t('Request queue')}
                hint={t('Your own requests are below')}
                onPress={() => navigation.navigate('RequestQueue')}
            />
        </Card>
    ) : null;
    return (
        <Screen
            title={t('Requests')}
            add={{ label: t('New request'), onPress: () => navigation.navigate('NewRequest') }}
        >
            <PagedList
                query={own}
                items={requests}
                header={toQueue}
                renderItem={renderRequest}
                empty={EMPTY}
            />
        </Screen>
    );
}

export default RequestsScreen;
