import { useCallback, useState } from 'react';
import ActionButton from '../../components/common/ActionButton';
import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import NoticeCard from '../../components/notifications/NoticeCard';
import PermissionStrip from '../../components/notifications/PermissionStrip';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { t, worded } from '../../i18n';
import { openSubject } from '../../navigation/subjects';
import { useInboxInfiniteQuery, useMarkReadMutation } from '../../services/inbox.service';
import { report } from '../../utils/toast';

const VIEWS = worded(() => ({
    all: {
        empty: {
            icon: 'bell',
            title: t('No notifications yet'),
            hint: t('Announcements, documents, payslips and replies from HR will show here.'),
        },
    },
    unread: {
        filter: { unread: true },
        empty: { icon: 'check', tone: 'success', title: t('You are all caught up') },
    },
}));

function InboxScreen({ navigation }) {
    const [view, setView] = useState('all');
    const unreadCount = useUnreadCount();
    const inbox = useInboxInfiniteQuery(VIEWS[view].filter);
    const [markRead] = useMarkReadMutation();
    const open = useCallback(
        (notice) => {
            if (!notice.readAt) markRead({ ids: [notice.id] });
            openSubject(notice);
        },
        [markRead],
    );

    const options = [
        { value: 'all', label: t('All') },
        { value: 'unread', label: t('Unread'), count: unreadCount > 99 ? '99+' : unreadCount || undefined },
    ];
    const header = (
        <>
            <PermissionStrip offerOnly />
            <Stack row wrap gap="sm" style={{ justifyContent: 'space-between' }}>
                <Pills label={t('Show')} options={options} value={view} onChange={setView} />
                {unreadCount > 0 && (
                    <ActionButton
                        small
                        kind="plain"
                        title={t('Mark all read')}
                        onPress={() => report(markRead({}))}
                    />
                )}
            </Stack>
        </>
    );
    const settings = (
        <RoundButton
            icon="cog"
            label={t('Notification settings')}
            onPress={() => navigation.navigate('NoticeSettings')}
        />
    );
    return (
        <Screen title={t('Notifications')} actions={settings}>
            <PagedList
                query={inbox}
                header={header}
                renderItem={({ item }) => <NoticeCard notice={item} onOpen={open} />}
                empty={VIEWS[view].empty}
            />
        </Screen>
    );
}

export default InboxScreen;
