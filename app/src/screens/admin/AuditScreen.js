import Text from '../../components/common/Text';
import DataList from '../../components/list/DataList';
import { choiceFilter, dayFilter, personFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { ask } from '../../components/ui/dialogs';
import IconTile from '../../components/ui/IconTile';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { useIsWide } from '../../hooks/useIsWide';
import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useAuditEntriesInfiniteQuery } from '../../services/audit.service';

const TOPICS = worded(() => ({
    people: { label: t('People'), icon: 'user-shield', tone: 'violet' },
    opens: { label: t('Files opened'), icon: 'eye', tone: 'info' },
    payslips: { label: t('Payslips'), icon: 'money-check-alt', tone: 'success' },
    documents: { label: t('Documents'), icon: 'file-alt', tone: 'primary' },
    exports: { label: t('Exports'), icon: 'file-export', tone: 'warning' },
    kiosks: { label: t('Kiosks'), icon: 'tablet-alt', tone: 'cyan' },
    other: { label: t('Other'), icon: 'history', tone: 'neutral' },
}));

const topicOf = ({ topic }) => TOPICS[topic] ?? TOPICS.other;

const filters = () => [
    personFilter('personId', t('By or about')),
    dayFilter('from', t('First day')),
    dayFilter('to', t('Last day')),
    choiceFilter('topic', t('Topic'), optionsOf(TOPICS)),
];

const columnsIn = (timeZone) => [
    {
        title: t('What'),
        flex: 4,
        leading: (entry, size) => (
            <IconTile icon={topicOf(entry).icon} tone={topicOf(entry).tone} size={size} />
        ),
        text: ({ summary }) => summary,
    },
    { title: t('Who'), text: ({ actorName }) => actorName ?? t('The server') },
    { title: t('Topic'), width: 130, from: 900, tableOnly: true, text: (entry) => topicOf(entry).label },
    {
        title: t('When'),
        sort: '-time',
        width: 170,
        text: ({ createdAt }) => momentLabel(createdAt, timeZone),
    },
];

const nothingYet = () => ({
    icon: 'history',
    title: t('Nothing recorded yet'),
    hint: t('Role changes, deactivations, opened files, recalls, exports and kiosks appear here.'),
});

/** A row of the table has room for two lines. */
const showWhole = ({ summary }) =>
    ask(t('Audit log'), () => (
        <Text variant="prose" selectable>
            {summary}
        </Text>
    ));

function AuditScreen() {
    const list = useList({ sort: '-time', filters: filters() });
    return (
        <Screen title={t('Audit log')}>
            <DataList
                list={list}
                query={useAuditEntriesInfiniteQuery(list.params, { refetchOnMountOrArgChange: true })}
                label={t('Audit log')}
                columns={columnsIn(useSession().employee.company.timeZone)}
                exportUrl="/audit/export"
                onOpen={useIsWide() ? showWhole : undefined}
                empty={
                    Object.values(list.filter).some(Boolean)
                        ? { icon: 'search', title: t('Nothing matches') }
                        : nothingYet()
                }
            />
        </Screen>
    );
}

export default AuditScreen;
