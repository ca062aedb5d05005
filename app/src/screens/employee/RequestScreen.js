import { useRef } from 'react';
import { requestMessageSchema } from '../../../../rules/requests';
import { isStaff } from '../../../../rules/roles';
import Text from '../../components/common/Text';
import MessageBox from '../../components/form/MessageBox';
import AssigneePicker from '../../components/requests/AssigneePicker';
import LinkedItem from '../../components/requests/LinkedItem';
import { datesLabel } from '../../components/requests/requestDates';
import RequestHeading from '../../components/requests/RequestHeading';
import RequestMoves from '../../components/requests/RequestMoves';
import Timeline from '../../components/requests/Timeline';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { openSubject } from '../../navigation/subjects';
import {
    useOwnRequestsInfiniteQuery,
    useRequestQuery,
    useSendRequestMessageMutation,
} from '../../services/requests.service';
import { sizeLabel } from '../../utils/sizes';

/** The request's own query. Until that answers, the copy in the list that is kept offline stands in. */
function useRequest(id, employeeId) {
    const query = useRequestQuery(id);
    const { data: own } = useOwnRequestsInfiniteQuery(employeeId);
    const kept = own?.pages.flatMap(({ items }) => items).find((request) => request.id === id);
    return { ...query, currentData: query.currentData ?? kept };
}

const Summary = ({ request, isOwn, isHr }) => (
    <Card>
        <RequestHeading request={request} />
        {!isOwn && <FactRow label="From" value={request.employee.fullName} />}
        {!isOwn && <FactRow label="Department" value={request.employee.departmentName ?? 'None'} />}
        {request.startDate && <FactRow label="Dates" value={datesLabel(request)} />}
        <Text variant="prose" color="label" selectable>
            {request.description}
        </Text>
        {isHr && <AssigneePicker request={request} />}
        <RequestMoves request={request} />
    </Card>
);

const Attachments = ({ files, navigation }) => (
    <TitledGroup flush title="Attachments" icon="paperclip" tone="info">
        {files.map(({ fileId, name, mime, size }) => (
            <MenuRow
                key={fileId}
                icon={mime.startsWith('image/') ? 'image' : 'file-alt'}
                title={name}
                hint={sizeLabel(size)}
                onPress={() => navigation.navigate('File', { fileId, title: name })}
            />
        ))}
    </TitledGroup>
);

function RequestScreen({ navigation, route: { params } }) {
    const { employee } = useSession();
    const query = useRequest(params.id, employee.id);
    const isOwn = query.currentData?.employeeId === employee.id;
    const [sendMessage] = useSendRequestMessageMutation();
    const page = useRef(null);
    const hasJustSent = useRef(false);
    function send(message) {
        hasJustSent.current = true;
        return sendMessage({ request: query.currentData, ...message }).unwrap();
    }
    function revealSent() {
        if (hasJustSent.current) page.current.scrollToEnd();
        hasJustSent.current = false;
    }
    const box = query.currentData && (
        <MessageBox
            key={params.id}
            label={isOwn ? 'Message to HR' : 'Reply'}
            sendLabel="Send message"
            schema={requestMessageSchema}
            onSend={send}
        />
    );
    return (
        <Screen title="Request" footer={box}>
            <Loaded query={query}>
                {(request) => (
                    <Page ref={page} onRefresh={query.refetch} onContentSizeChange={revealSent}>
                        <Summary request={request} isOwn={isOwn} isHr={isStaff(employee)} />
                        {request.subjectType && (
                            <LinkedItem
                                subjectType={request.subjectType}
                                onPress={() => openSubject(request)}
                            />
                        )}
                        {request.files.length > 0 && (
                            <Attachments files={request.files} navigation={navigation} />
                        )}
                        <TitledGroup title="Timeline" icon="stream">
                            <Timeline request={request} />
                        </TitledGroup>
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default RequestScreen;
