import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import SubmissionForm from '../../components/collecting/SubmissionForm';
import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import DueTag from '../../components/reach/DueTag';
import BlankSlate from '../../components/ui/BlankSlate';
import Card from '../../components/ui/Card';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import { useRows } from '../../components/ui/PagedList';
import QueuedStatus from '../../components/ui/QueuedStatus';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import { useAskedOfMeInfiniteQuery } from '../../services/collecting.service';

function stateOf({ standing, reason, expiresOn }) {
    if (reason) return { tone: 'warning', text: t('HR returned it: {reason}', { reason }) };
    if (standing === 'waiting') return { icon: 'clock', text: t('Sent. HR will check it.') };
    if (standing === 'valid') return { tone: 'success', text: t('Accepted. It is in your documents.') };
    if (standing === 'missing') return { text: t('HR asks you for this document.') };
    return {
        tone: 'warning',
        text: t(
            '{standing, select, expired {Yours expired on {day}.} other {Yours expires on {day}.}} Send a renewed one.',
            {
                standing,
                day: dayLabel(expiresOn),
            },
        ),
    };
}

function Asked({ asked }) {
    const navigation = useNavigation();
    const unsent = useQueued('submission').find(({ slot }) => slot === asked.id);
    const [isRedoing, setRedoing] = useState(false);
    const redo = () => setRedoing(true);
    const hasForm = isRedoing || (asked.isOwed && !unsent);
    const open = () =>
        asked.fileId
            ? navigation.navigate('File', { fileId: asked.fileId, title: asked.title })
            : navigation.navigate('Document', { id: asked.documentId });
    return (
        <>
            <Card>
                <Text own variant="title" role="heading" aria-level={2}>
                    {asked.title}
                </Text>
                {asked.isOwed && Boolean(asked.dueDay) && (
                    <Stack row>
                        <DueTag day={asked.dueDay} />
                    </Stack>
                )}
                {unsent ? <QueuedStatus item={unsent} onEdit={redo} /> : <Strip {...stateOf(asked)} />}
                {!hasForm && !unsent && (
                    <Stack row wrap gap="sm">
                        <ActionButton small kind="tinted" title={t('View it')} onPress={open} />
                        <ActionButton small kind="plain" title={t('Send another')} onPress={redo} />
                    </Stack>
                )}
            </Card>
            {hasForm && <SubmissionForm asked={asked} refused={unsent} onQueued={() => setRedoing(false)} />}
        </>
    );
}

/** It reads from the list that is kept on the device, so it opens offline. */
function SendDocumentScreen({ route: { params } }) {
    const query = useAskedOfMeInfiniteQuery();
    const asked = useRows(query).find(({ id }) => id === params.id);
    return (
        <Screen title={t('Send a document')}>
            <Loaded query={query}>
                {() => (
                    <Page onRefresh={query.refetch}>
                        {asked ? (
                            <Asked key={asked.id} asked={asked} />
                        ) : (
                            <BlankSlate icon="check" title={t('This document is no longer asked for')} />
                        )}
                    </Page>
                )}
            </Loaded>
        </Screen>
    );
}

export default SendDocumentScreen;
