import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import DueTag from '../../components/reach/DueTag';
import { STATE_LABELS, SUBJECT_LOOKS } from '../../components/reach/looks';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { openSubject } from '../../navigation/subjects';
import { usePersonQuery } from '../../services/people.service';
import { personUrl, useConfirmedByInfiniteQuery, useOwedByInfiniteQuery } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';

const segments = () => [
    { value: 'confirmed', label: t('Confirmed'), icon: 'check-double' },
    { value: 'owed', label: t('To confirm'), icon: 'clock' },
];

const EMPTY = worded(() => ({
    confirmed: {
        icon: 'check-double',
        title: t('Nothing confirmed yet'),
        hint: t('Each must-read appears here once it is confirmed.'),
    },
    owed: { icon: 'check', title: t('Nothing to confirm'), hint: t('No must-read is waiting.') },
}));

const FRESH = { refetchOnMountOrArgChange: true };

function Line({ line, timeZone }) {
    const { subjectType, title, version, confirmedAt, remarks, state, isOutdated } = line;
    const remark = STATE_LABELS[state] ?? (isOutdated && t('Changed since'));
    const when = t('Version {version}, {time}', { version, time: momentLabel(confirmedAt, timeZone) });
    return (
        <Card flush>
            <MenuRow
                {...SUBJECT_LOOKS[subjectType]}
                title={title}
                hint={[when, ...remarks].join('\n')}
                onPress={state === 'live' ? () => openSubject(line) : undefined}
            >
                {remark && (
                    <Stack row>
                        <Tag label={remark} />
                    </Stack>
                )}
            </MenuRow>
        </Card>
    );
}

const Owed = ({ mustRead }) => (
    <Card flush>
        <MenuRow
            {...SUBJECT_LOOKS[mustRead.subjectType]}
            title={mustRead.title}
            onPress={() => openSubject(mustRead)}
        >
            <Stack row>
                <DueTag day={mustRead.ackDueDay} />
            </Stack>
        </MenuRow>
    </Card>
);

/** All that a person has confirmed and all that they owe: one's own, or those of the person with this `id`. */
function ConfirmationsScreen({ navigation, route }) {
    const { employee } = useSession();
    const { id = employee.id, segment: wanted } = route.params ?? {};
    const segment = wanted === 'owed' ? wanted : 'confirmed';
    const isOwn = id === employee.id;
    const person = usePersonQuery(id, { skip: isOwn }).currentData;
    const queries = {
        confirmed: useConfirmedByInfiniteQuery(id, FRESH),
        owed: useOwedByInfiniteQuery(id, FRESH),
    };
    const hasLines = queries.confirmed.currentData?.pages[0].items.length > 0;
    const header = (
        <>
            {person && <Text variant="title">{person.fullName}</Text>}
            <Pills
                segments
                label={t('Show')}
                options={segments()}
                value={segment}
                onChange={(next) => navigation.setParams({ segment: next })}
            />
            {segment === 'confirmed' && hasLines && (
                <ArchiveButton
                    small
                    icon="file-pdf"
                    title={t('Download the certificate')}
                    url={personUrl(id, 'certificate')}
                />
            )}
        </>
    );
    const renderItem = ({ item }) =>
        segment === 'owed' ? (
            <Owed mustRead={item} />
        ) : (
            <Line line={item} timeZone={employee.company.timeZone} />
        );
    return (
        <Screen title={isOwn ? t('My confirmations') : t('Confirmations')}>
            <PagedList
                query={queries[segment]}
                header={header}
                keyExtractor={({ subjectId, number }) => `${subjectId} ${number}`}
                renderItem={renderItem}
                empty={EMPTY[segment]}
            />
        </Screen>
    );
}

export default ConfirmationsScreen;
