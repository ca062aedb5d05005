import { useState } from 'react';
import CaseCard from '../../components/feed/CaseCard';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useModerationCasesInfiniteQuery } from '../../services/moderation.service';

const STATUSES = [
    { value: 'open', label: 'To review' },
    { value: 'hidden', label: 'Hidden' },
    { value: 'kept', label: 'Kept' },
];

const EMPTY = {
    open: {
        icon: 'check-circle',
        tone: 'success',
        title: 'Nothing to review',
        hint: 'Reported posts and comments appear here.',
    },
    hidden: { icon: 'eye-slash', title: 'Nothing is hidden' },
    kept: { icon: 'eye', title: 'Nothing has been kept after a report' },
};

const renderCase = ({ item }) => <CaseCard item={item} />;

function ModerationScreen() {
    const [status, setStatus] = useState('open');
    const query = useModerationCasesInfiniteQuery(status);
    const header = <Pills segments label="Show" options={STATUSES} value={status} onChange={setStatus} />;
    return (
        <Screen title="Moderation">
            <PagedList query={query} header={header} renderItem={renderCase} empty={EMPTY[status]} />
        </Screen>
    );
}

export default ModerationScreen;
