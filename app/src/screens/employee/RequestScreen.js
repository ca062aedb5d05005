import { useRef } from 'react';
import { requestMessageSchema } from '../../../../rules/requests';
import RequestFileTools from '../../components/collecting/RequestFileTools';
import Text from '../../components/common/Text';
import MessageBox from '../../components/form/MessageBox';
import AssigneePicker from '../../components/requests/AssigneePicker';
import AttachmentRows from '../../components/requests/AttachmentRows';
import { ATTACHMENTS } from '../../components/requests/attachments';
import LinkedItem from '../../components/requests/LinkedItem';
import { datesLabel } from '../../components/requests/requestDates';
import RequestHeading from '../../components/requests/RequestHeading';
import RequestMoves from '../../components/requests/RequestMoves';
import Timeline from '../../components/requests/Timeline';
import Card from '../../components/ui/Card';
import FactRow from '../../components/ui/FactRow';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { openSubject } from '../../navigation/subjects';
import { uploadFile } from '../../services/files.service';
import {
    useOwnRequestsInfiniteQuery,
    useRequestQuery,
    useSendRequestMessageMutation,
} from '../../services/requests.service';

/** The request's own query. Until that answers, the copy in the list that is kept offline stands in. */
function useRequest(id, employeeId) {
    const query = useRequestQuery(id);
    const { data: own } = useOwnRequestsInfiniteQuery(employeeId);
    const kept = own?.pages.flatMap(({ items }) => items).find((request) => request.id === id);
    return { ...query, currentData: query.currentData ?? kept };
}

const Summary = ({ request, isOwn }) => (
    <Card>
        <RequestHeading request={request} />
        {!isOwn && <FactRow label={t('From [sender]')} value={request.employee.fullName} />}
        {!isOwn && <FactRow label={t('Department')} value={request.employee.departmentName ?? t('None')} />}
        {request.startDate && <FactRow label={t('Dates')} value={datesLabel(request)} />}
        <Text own variant="prose" color="label" selectable>
            {request.description}
        </Text>
        {request.can?.assign && <AssigneePicker request={request} />}
        <RequestMoves request={request} />
    </Card>
);

function RequestScreen({ route: { params } }) {
    const { employee } = useSession();
    const query = useRequest(params.id, employee.id);
    const isOwn = query.currentData?.employeeId === employee.id;
    const [sendMessage] = useSendRequestMessageMutation();
    const page = useRef(null);
    const hasJustSent = useRef(false);
    async function send(message, files) {
        for (const file of files) await uploadFile(file, ATTACHMENTS.purpose);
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
            label={isOwn ? t('Message to HR') : t('Reply')}
            sendLabel={t('Send message')}
            schema={requestMessageSchema}
            attachments={ATTACHMENTS}
            onSend={send}
        />
    );
    return (
        <Screen title={t('Request')} footer={box}>
            <Loaded query={query}>
                {(request) => (
                    <Page ref={page} onRefresh={query.refetch} onContentSizeChange={revealSent}>
                        <Summary request={request} isOwn={isOwn} />
                        {request.subjectType && (
                            <LinkedItem
                                subjectType={request.subjectType}
                                {...(request.can?.openLinked
                                    ? { onPress: () => openSubject(request) }
                                    : { hint: t('It is not available to you.'), trailing: false })}
                            />
                        )}
                        {request.files.length > 0 && (
                            <TitledGroup flush title={t('Attachments')} icon="paperclip" tone="info">
                                <AttachmentRows files={request.files} />
                            </TitledGroup>
                        )}
                        {request.can?.useFile && <RequestFileTools request={request} />}
                        <TitledGroup title={t('Timeline')} icon="stream">
                            <Timeline request={request} />
                        </TitledGroup>
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default RequestScreen;
