import { useState } from 'react';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { useSession } from '../../hooks/useSession';
import { useAuditEntriesInfiniteQuery } from '../../services/audit.service';
import { momentLabel } from '../../i18n/formats';

const TOPICS = {
    people: { label: 'People', icon: 'user-shield', tone: 'violet' },
    opens: { label: 'Files opened', icon: 'eye', tone: 'info' },
    payslips: { label: 'Payslips', icon: 'money-check-alt', tone: 'success' },
    documents: { label: 'Documents', icon: 'file-alt', tone: 'primary' },
    exports: { label: 'Exports', icon: 'file-export', tone: 'warning' },
    kiosks: { label: 'Kiosks', icon: 'tablet-alt', tone: 'cyan' },
    other: { label: 'Other', icon: 'history', tone: 'neutral' },
};

const FILTERS = [
    { value: undefined, label: 'All' },
    ...Object.entries(TOPICS).map(([value, { label }]) => ({ value, label })),
];

function Entry({ entry: { topic, summary, actorName, createdAt } }) {
    const { timeZone } = useSession().employee.company;
    const { icon, tone } = TOPICS[topic] ?? TOPICS.other;
    return (
        <Card>
            <Stack row>
                <IconTile icon={icon} tone={tone} />
                <Stack fill gap="xs">
                    <Text variant="strong">{summary}</Text>
                    <Text variant="caption" color="secondary">
                        {actorName ?? 'The server'} · {momentLabel(createdAt, timeZone)}
                    </Text>
                </Stack>
            </Stack>
        </Card>
    );
}

function AuditScreen() {
    const [topic, setTopic] = useState();
    const isWide = useIsWide();
    return (
        <Screen title="Audit log">
            <PagedList
                query={useAuditEntriesInfiniteQuery({ topic }, { refetchOnMountOrArgChange: true })}
                header={
                    <Pills
                        scroll={!isWide}
                        label="Topic"
                        options={FILTERS}
                        value={topic}
                        onChange={setTopic}
                    />
                }
                renderItem={({ item }) => <Entry entry={item} />}
                empty={{
                    icon: 'history',
                    title: 'Nothing recorded yet',
                    hint: 'Role changes, deactivations, opened files, recalls, exports and kiosks appear here.',
                }}
            />
        </Screen>
    );
}

export default AuditScreen;
