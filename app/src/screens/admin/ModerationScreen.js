import { useState } from 'react';
import CaseCard from '../../components/feed/CaseCard';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { t, worded } from '../../i18n';
import { useModerationCasesInfiniteQuery } from '../../services/moderation.service';

const statuses = () => [
    { value: 'open', label: t('To review') },
    { value: 'hidden', label: t('Hidden') },
    { value: 'kept', label: t('Kept') },
];

const EMPTY = worded(() => ({
    open: {
        icon: 'check-circle',
        tone: 'success',
        title: t('Nothing to review'),
        hint: t('Reported posts and comments appear here.'),
    },
    hidden: { icon: 'eye-slash', title: t('Nothing is hidden') },
    kept: { icon: 'eye', title: t('Nothing has been kept after a report') },
}));

const renderCase = ({ item }) => <CaseCard item={item} />;

function ModerationScreen() {
    const [status, setStatus] = useState('open');
    const query = useModerationCasesInfiniteQuery(status);
    const header = (
        <Pills segments label={t('Show')} options={statuses()} value={status} onChange={setStatus} />
    );
    return (
        <Screen title={t('Moderation')}>
            <PagedList query={query} header={header} renderItem={renderCase} empty={EMPTY[status]} />
        </Screen>
    );
}

export default ModerationScreen;
