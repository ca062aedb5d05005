import { useNavigation, useRoute } from '@react-navigation/native';
import Stack from '../common/Stack';
import ArchiveButton from '../documents/ArchiveButton';
import DueTag from './DueTag';
import { STATE_LABELS, SUBJECT_LOOKS } from './looks';
import Card from '../ui/Card';
import { offer } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import PagedList from '../ui/PagedList';
import Pills from '../ui/Pills';
import Tag from '../ui/Tag';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { openSubject } from '../../navigation/subjects';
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

/** Someone else's must-read leads to telling them in person. */
function Owed({ mustRead, isOwn }) {
    const { navigate } = useNavigation();
    const { subjectType, subjectId: id, title, ackDueDay, toldDay } = mustRead;
    const choices = [
        { title: t('Open'), icon: 'eye', run: () => openSubject(mustRead) },
        {
            title: t('Tell in person'),
            icon: 'comments',
            run: () => navigate('InPerson', { subjectType, id }),
        },
    ];
    return (
        <Card flush>
            <MenuRow
                {...SUBJECT_LOOKS[subjectType]}
                title={title}
                onPress={isOwn ? choices[0].run : () => offer(title, choices)}
            >
                <Stack row>
                    <DueTag day={ackDueDay} toldDay={toldDay} />
                </Stack>
            </MenuRow>
        </Card>
    );
}

/** All that a person has confirmed, and all that they owe. */
function ConfirmationList({ employeeId: id }) {
    const navigation = useNavigation();
    const { employee } = useSession();
    const segment = useRoute().params?.show === 'owed' ? 'owed' : 'confirmed';
    const queries = {
        confirmed: useConfirmedByInfiniteQuery(id, FRESH),
        owed: useOwedByInfiniteQuery(id, FRESH),
    };
    const hasLines = queries.confirmed.currentData?.pages[0].items.length > 0;
    const header = (
        <>
            <Pills
                segments
                label={t('Show')}
                options={segments()}
                value={segment}
                onChange={(next) => navigation.setParams({ show: next })}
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
            <Owed mustRead={item} isOwn={id === employee.id} />
        ) : (
            <Line line={item} timeZone={employee.company.timeZone} />
        );
    return (
        <PagedList
            query={queries[segment]}
            header={header}
            keyExtractor={({ subjectId, number }) => `${subjectId} ${number}`}
            renderItem={renderItem}
            empty={EMPTY[segment]}
        />
    );
}

export default ConfirmationList;
