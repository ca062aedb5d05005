import { NO_UNIT, REASONS, STANDING_LABELS, peopleCount } from '../../../../rules/reach';
import { numberLabel } from '../../../../rules/text';
import PickerBox from '../../components/common/PickerBox';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { doneOf } from '../../components/reach/ReachGroups';
import RemindButton from '../../components/reach/RemindButton';
import { STANDING_LOOKS } from '../../components/reach/standingLooks';
import { useLiveOptions, useLiveReach } from '../../components/reach/useLiveReach';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import { offer } from '../../components/ui/dialogs';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import { useSearch } from '../../hooks/useSearch';
import { useReadersInfiniteQuery } from '../../services/reach.service';
import { agoLabel, dayLabel, momentLabel } from '../../utils/dates';

const EMPTY = {
    icon: 'users',
    title: 'No one here',
    hint: 'Choose another group above, or search for another name.',
};

function detailOf({ standing, seenAt, acknowledgedAt, acknowledgedVersion, onlineAt, pushDevices }) {
    if (standing === 'confirmed') return `Version ${acknowledgedVersion}, ${momentLabel(acknowledgedAt)}`;
    if (acknowledgedVersion) return `Confirmed only version ${acknowledgedVersion}`;
    if (standing === 'seen' || standing === 'not_confirmed') return `First seen ${dayLabel(seenAt)}`;
    if (standing === 'not_online') return onlineAt && `Last online: ${agoLabel(onlineAt)}`;
    return standing === 'not_seen' && pushDevices === 0 && 'Notifications are off';
}

function renderReader({ item }) {
    const { short, tone } = STANDING_LOOKS[item.standing];
    const who = [item.employeeNumber, item.departmentName].filter(Boolean).join(' · ');
    return (
        <Card flush>
            <MenuRow
                leading={<Avatar person={item} />}
                title={item.fullName}
                hint={[who, detailOf(item)].filter(Boolean).join('\n')}
                trailing={<Tag label={short} tone={tone} />}
            />
        </Card>
    );
}

/** The groups that HR can list, with how many of the company's or one department's `counts` are in each. */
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
    const { subjectType, id, departmentId, standing = 'missing' } = params;
    const filter = { departmentId, standing: standing === 'all' ? undefined : standing };
    const { q, box } = useSearch();
    const reach = useLiveReach(params).currentData;
    const readers = useReadersInfiniteQuery({ subjectType, id, filter: { ...filter, q } }, useLiveOptions());
    const department = reach?.departments.find((one) => (one.id ?? NO_UNIT) === departmentId);
    const counts = departmentId ? department : reach;
    const groups = counts ? groupsOf(counts, reach.requiresAck) : [];
    const group = groups.find(({ value }) => value === standing);
    const canRemind = reach?.isLive && !q && group?.count > 0 && !['done', 'all'].includes(standing);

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
            title={department ? (department.name ?? 'No department') : 'Audience'}
            footer={canRemind && <RemindButton reach={reach} count={group.count} among={filter} />}
        >
            <PagedList query={readers} header={header} renderItem={renderReader} empty={EMPTY} />
        </Screen>
    );
}

export default ReadersScreen;
