import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useAgo } from '../../hooks/useAgo';
import { t } from '../../i18n';
import { factsLabel } from '../../i18n/formats';
import { isAbout, newestPageOf } from '../../services/inbox.service';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Tag from '../ui/Tag';
import { standingLook } from './looks';
import { datesLabel } from './requestDates';
import RequestHeading from './RequestHeading';

/** A request in a list. In HR's queue, `withPeople` adds who asked and who has it. */
function RequestCard({ request, withPeople }) {
    const navigation = useNavigation();
    const { id, startDate, employee, assignee, updatedAt } = request;
    const hasNews = useSelector((state) =>
        newestPageOf(state)?.items.some((notice) => !notice.readAt && isAbout(notice, id)),
    );
    // In the queue, "Open" already says that no one has picked it up.
    const isFresh = withPeople && request.status === 'open';
    const ago = useAgo(updatedAt);
    const holder = assignee ? t('With {name}', { name: assignee.fullName }) : t('Unassigned');
    return (
        <Card edge={standingLook(request).tone} onPress={() => navigation.navigate('Request', { id })}>
            <RequestHeading request={request} />
            {withPeople && (
                <Stack row gap="sm">
                    <Avatar person={employee} size={28} />
                    <Stack fill>
                        <Text variant="strong" color="label">
                            {factsLabel([employee.fullName, employee.departmentName])}
                        </Text>
                    </Stack>
                </Stack>
            )}
            <Stack row>
                <Stack fill gap="xs">
                    {startDate && <Text color="label">{datesLabel(request)}</Text>}
                    <Text variant="caption" color="secondary">
                        {factsLabel([t('Last update: {ago}', { ago }), withPeople && holder])}
                    </Text>
                </Stack>
                {hasNews && !isFresh && <Tag label={t('Unread')} tone="error" icon="bell" />}
            </Stack>
        </Card>
    );
}

export default memo(RequestCard);
