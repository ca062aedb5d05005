import WithDocument from '../../components/documents/WithDocument';
import DataList from '../../components/list/DataList';
import { choiceFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { openSignedCopy } from '../../components/signatures/openSignedCopy';
import Text from '../../components/common/Text';
import Avatar from '../../components/ui/Avatar';
import { ask, offer } from '../../components/ui/dialogs';
import Screen from '../../components/ui/Screen';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useSignaturesInfiniteQuery } from '../../services/signatures.service';

const states = () => [
    { value: 'signed', label: t('Signed') },
    { value: 'countersigned', label: t('Countersigned') },
    { value: 'declined', label: t('Declined') },
];

function outcomeOf({ state, reason, countersignerName: name }) {
    if (state === 'declined') return reason;
    return state === 'signed' ? t('Signed') : t('Countersigned by {name}', { name });
}

const columnsIn = (timeZone) => [
    {
        title: t('Name'),
        flex: 2,
        leading: ({ employee }, size) => <Avatar person={employee} size={size} />,
        text: ({ employee }) => employee.fullName,
    },
    {
        title: t('Answer'),
        flex: 4,
        text: outcomeOf,
        tags: ({ state, newCodeAt }) => [
            state === 'declined' && { label: t('Declined'), tone: 'error' },
            newCodeAt && { label: t('Had a new code'), tone: 'warning' },
        ],
    },
    { title: t('Version'), text: ({ version }) => t('Version {version}', { version }) },
    { title: t('When'), flex: 2, text: ({ createdAt }) => momentLabel(createdAt, timeZone) },
];

function Answers({ document, navigation }) {
    const { timeZone } = useSession().employee.company;
    useChannel(document.can.manage && 'reach');
    const list = useList({
        filters: document.can.manage ? [choiceFilter('state', t('Answer'), states())] : [],
    });
    const query = useSignaturesInfiniteQuery({ ...list.params, documentId: document.id });
    function open(answer) {
        const { id, employee, reason, can } = answer;
        const showCopy = () => openSignedCopy(navigation, answer, document);
        if (reason)
            return ask(employee.fullName, () => (
                <Text own variant="prose">
                    {reason}
                </Text>
            ));
        if (!can.countersign) return showCopy();
        return offer(employee.fullName, [
            { title: t('Signed copy'), icon: 'file-pdf', run: showCopy },
            {
                title: t('Countersign'),
                icon: 'signature',
                run: () => navigation.navigate('Countersign', { id }),
            },
        ]);
    }
    return (
        <Screen title={t('Signatures')}>
            <DataList
                {...{ list, query }}
                label={t('Signatures')}
                header={<Text variant="title">{document.title}</Text>}
                columns={columnsIn(timeZone)}
                onOpen={open}
                empty={{
                    icon: 'file-signature',
                    title: t('No signatures here'),
                    hint: t('Each signature comes with a sealed copy of the PDF.'),
                }}
            />
        </Screen>
    );
}

/** Who signed or declined a document: for HR everyone, and for anyone else their own answers to each version. */
const SignaturesScreen = ({ navigation }) => (
    <WithDocument title={t('Signatures')}>
        {(document) => <Answers {...{ document, navigation }} />}
    </WithDocument>
);

export default SignaturesScreen;
