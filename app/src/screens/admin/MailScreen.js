import { SECOND } from '../../../../rules/days';
import { SERVER_FAILURES } from '../../../../rules/mail';
import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import MetricTile from '../../components/ui/MetricTile';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { t, worded } from '../../i18n';
import {
    useMailFailuresInfiniteQuery,
    useMailStateQuery,
    useRetryMailMutation,
} from '../../services/mail.service';
import { mailFailureText } from '../../utils/mailFailures';
import { report } from '../../utils/toast';

const FRESH = { refetchOnMountOrArgChange: true };

const ALL_WELL = worded(() => ({
    icon: 'envelope-open',
    title: t('No e-mail has failed'),
    hint: t('People whose e-mail the mail server does not take appear here, with the reason.'),
}));
const NOT_SET_UP = worded(() => ({
    icon: 'envelope',
    title: t('This server sends no e-mail'),
    hint: t('Whoever runs it can connect your company’s mail server, for invites, must-reads and payslips.'),
}));

const Summary = ({ state: { waiting, unreached, serverFailure } }) => (
    <>
        <Stack row gap="sm">
            <MetricTile value={waiting} caption={t('E-mails waiting')} icon="hourglass-half" tone="primary" />
            <MetricTile
                value={unreached}
                caption={t('People not reached')}
                icon="user-times"
                tone="warning"
            />
        </Stack>
        {serverFailure && (
            <Strip
                tone={serverFailure === 'throttled' ? 'primary' : 'error'}
                text={mailFailureText(serverFailure)}
            />
        )}
    </>
);

const Unreached = ({ person: { fullName, email, mailFailure, reply }, onPress }) => (
    <Card flush>
        <MenuRow icon="exclamation-triangle" tone="warning" title={fullName} hint={email} onPress={onPress}>
            {!SERVER_FAILURES.includes(mailFailure) && <Text>{mailFailureText(mailFailure)}</Text>}
            {Boolean(reply) && (
                <Text variant="caption" color="secondary">
                    {reply}
                </Text>
            )}
        </MenuRow>
    </Card>
);

function MailScreen({ navigation }) {
    const { data: state } = useMailStateQuery(undefined, { ...FRESH, pollingInterval: 10 * SECOND });
    const [retry, { isLoading }] = useRetryMailMutation();
    const retryButton = state?.unreached > 0 && (
        <ActionButton
            icon="redo"
            title={t('Try again now')}
            busy={isLoading}
            onPress={() => report(retry(), t('The e-mails are being tried again'))}
        />
    );
    return (
        <Screen title={t('E-mail delivery')} footer={retryButton}>
            <PagedList
                query={useMailFailuresInfiniteQuery(undefined, FRESH)}
                header={state?.sendsMail && <Summary state={state} />}
                renderItem={({ item }) => (
                    <Unreached person={item} onPress={() => navigation.navigate('Person', { id: item.id })} />
                )}
                empty={state?.sendsMail === false ? NOT_SET_UP : ALL_WELL}
            />
        </Screen>
    );
}

export default MailScreen;
