import { useNavigation } from '@react-navigation/native';
import { NO_UNIT, REASONS, STANDING_LABELS, peopleCount } from '../../../../rules/reach';
import { numberLabel } from '../../../../rules/text';
import PickerBox from '../../components/common/PickerBox';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { BREAKDOWNS, doneOf } from '../../components/reach/ReachGroups';
import RemindButton, { canRemind } from '../../components/reach/RemindButton';
import { STANDING_LOOKS } from '../../components/reach/looks';
import { useLiveOptions, useLiveReach } from '../../components/reach/useLiveReach';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import { offer } from '../../components/ui/dialogs';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import { useSearch } from '../../hooks/useSearch';
import { useSession } from '../../hooks/useSession';
import { useReadersInfiniteQuery } from '../../services/reach.service';
import { dayLabel, momentLabel } from '../../i18n/formats';
import { mailFailureText } from '../../utils/mailFailures';

const EMPTY = {
    icon: 'users',
    title: 'No one here',
    hint: 'Choose another group above, or search for another name.',
};

function detailOf(reader, timeZone) {
    const { standing, seenDay, acknowledgedAt, acknowledgedVersion, onlineDay, pushDevices } = reader;
    if (['confirmed', 'moved', 'left'].includes(standing))
        return `Version ${acknowledgedVersion}, ${momentLabel(acknowledgedAt, timeZone)}`;
    if (acknowledgedVersion) return `Confirmed only version ${acknowledgedVersion}`;
    if (seenDay) return `First seen ${dayLabel(seenDay)}`;
    if (standing === 'not_online') return onlineDay && `Last online ${dayLabel(onlineDay)}`;
    return standing === 'not_seen' && pushDevices === 0 && 'Notifications are off';
}

function Reader({ reader }) {
    const navigation = useNavigation();
    const { timeZone } = useSession().employee.company;
    const { id, fullName, employeeNumber, departmentName, standing, mailFailure } = reader;
    const { short, tone } = STANDING_LOOKS[standing];
    const who = [employeeNumber, departmentName].filter(Boolean).join(' · ');
    const failure = REASONS.includes(standing) && mailFailure && mailFailureText(mailFailure);
    return (
        <Card flush>
            <MenuRow
                leading={<Avatar person={reader} />}
                title={fullName}
                hint={[who, detailOf(reader, timeZone), failure].filter(Boolean).join('\n')}
                trailing={<Tag label={short} tone={tone} />}
                onPress={() => navigation.navigate('PersonConfirmations', { id })}
            />
        </Card>
    );
}

const renderReader = ({ item }) => <Reader reader={item} />;

/** The groups that HR can list, with how many of a report's or one unit's `counts` are in each. */
function groupsOf(counts, requiresAck) {
    const done = doneOf(counts, requiresAck);
    const reasons = REASONS.filter((reason) => requiresAck || reason !== 'not_confirmed');
    const groupOf = (value, count, standing = value) => {
        const { icon, tone } = STANDING_LOOKS[standing];
        return { value, count, icon, tone, title: STANDING_LABELS[standing] };
    };
    return [
        { value: 'all', count: counts.audience, icon: 'users', tone: 'cyan', title: 'Everyone' },
        groupOf('done', done, requiresAck ? 'confirmed' : 'seen'),
        { value: 'missing', count: counts.audience - done, icon: 'search', title: 'Missing, for any reason' },
        ...reasons.map((reason) => groupOf(reason, counts.missing[reason])),
        ...(counts.apart > 0
            ? [{ ...groupOf('apart', counts.apart, 'left'), title: 'Confirmed, then left or moved' }]
            : []),
    ];
}

function GroupPicker({ groups, chosen, onChange }) {
    const choices = groups.map(({ value, count, ...look }) => ({
        ...look,
        hint: peopleCount(count),
        run: () => onChange(value),
    }));
    const text = chosen && `${chosen.title} · ${numberLabel(chosen.count)}`;
    return <PickerBox label="Show" text={text} placeholder="Choose" onPress={() => offer('Show', choices)} />;
}

function ReadersScreen({ navigation, route: { params } }) {
    const { subjectType, id, standing = 'missing' } = params;
    const breakdown = BREAKDOWNS.find((one) => params[one.filter]);
    const unitId = params[breakdown?.filter];
    const filter = {
        ...(breakdown && { [breakdown.filter]: unitId }),
        standing: standing === 'all' ? undefined : standing,
    };
    const { q, box } = useSearch();
    const reach = useLiveReach(params).currentData;
    const readers = useReadersInfiniteQuery({ subjectType, id, filter: { ...filter, q } }, useLiveOptions());
    const unit = reach?.[breakdown?.list]?.find((one) => (one.id ?? NO_UNIT) === unitId);
    const counts = breakdown ? unit : reach;
    const groups = counts ? groupsOf(counts, reach.requiresAck) : [];
    const group = groups.find(({ value }) => value === standing);
    const isRemindable =
        counts && !q && ['missing', ...REASONS].includes(standing) && canRemind(reach, counts, standing);

    const header = counts && (
        <Stack>
            <Text variant="subtitle">{reach.title}</Text>
            <GroupPicker
                groups={groups}
                chosen={group}
                onChange={(value) => navigation.setParams({ standing: value })}
            />
            <SearchBox label="Search by name or number" {...box} />
        </Stack>
    );
    return (
        <Screen
            title={unit ? (unit.name ?? breakdown.none) : 'Audience'}
            footer={isRemindable && <RemindButton reach={reach} counts={counts} among={filter} />}
        >
            <PagedList query={readers} header={header} renderItem={renderReader} empty={EMPTY} />
        </Screen>
    );
}

export default ReadersScreen;
