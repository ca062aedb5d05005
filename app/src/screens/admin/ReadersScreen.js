import { NO_DEPARTMENT, REASONS } from '../../../../rules/reach';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { doneOf } from '../../components/reach/ReachGroups';
import RemindButton from '../../components/reach/RemindButton';
import { STANDING_LOOKS } from '../../components/reach/standingLooks';
import { useLiveOptions, useLiveReach } from '../../components/reach/useLiveReach';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import { useReadersInfiniteQuery } from '../../services/reach.service';
import { agoLabel, momentLabel } from '../../utils/dates';

const EMPTY = { icon: 'users', title: 'No one is in this group', hint: 'Choose another group above.' };

function detailOf({ standing, seenAt, acknowledgedAt, acknowledgedVersion, onlineAt, pushDevices }) {
    if (standing === 'confirmed') return `Version ${acknowledgedVersion}, ${momentLabel(acknowledgedAt)}`;
    if (acknowledgedVersion) return `Confirmed only version ${acknowledgedVersion}`;
    if (standing === 'seen' || standing === 'not_confirmed') return `Seen ${momentLabel(seenAt)}`;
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
    return [
        { value: 'missing', label: 'Missing', count: counts.audience - done },
        { value: 'done', label: requiresAck ? 'Confirmed' : 'Seen', count: done },
        { value: 'all', label: 'Everyone', count: counts.audience },
        ...reasons.map((value) => ({
            value,
            label: STANDING_LOOKS[value].short,
            count: counts.missing[value],
        })),
    ];
}

function ReadersScreen({ navigation, route: { params } }) {
    const { subjectType, id, departmentId, standing = 'missing' } = params;
    const filter = { departmentId, standing: standing === 'all' ? undefined : standing };
    const reach = useLiveReach(params).currentData;
    const readers = useReadersInfiniteQuery({ subjectType, id, filter }, useLiveOptions());
    const department = reach?.departments.find((one) => (one.id ?? NO_DEPARTMENT) === departmentId);
    const counts = departmentId ? department : reach;
    const groups = counts ? groupsOf(counts, reach.requiresAck) : [];
    const count = groups.find(({ value }) => value === standing)?.count;
    const canRemind = reach?.isLive && count > 0 && !['done', 'all'].includes(standing);

    const header = counts && (
        <Stack>
            <Text variant="subtitle">{reach.title}</Text>
            <Pills
                label="Show"
                options={groups.filter((group) => group.count > 0 || group.value === standing)}
                value={standing}
                onChange={(value) => navigation.setParams({ standing: value })}
            />
        </Stack>
    );
    return (
        <Screen
            title={department ? (department.name ?? 'No department') : 'Audience'}
            footer={canRemind && <RemindButton reach={reach} count={count} among={filter} />}
        >
            <PagedList query={readers} header={header} renderItem={renderReader} empty={EMPTY} />
        </Screen>
    );
}

export default ReadersScreen;
