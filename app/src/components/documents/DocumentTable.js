import { useNavigation } from '@react-navigation/native';
import { useCompanyToday } from '../../hooks/useCompanyToday';
import { t } from '../../i18n';
import { dayLabel, numberLabel } from '../../i18n/formats';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DataList from '../list/DataList';
import { choiceFilter } from '../list/filters';
import { MatchInContext } from '../reading/Marked';
import IconTile from '../ui/IconTile';
import DocumentCard, { foundOn, openDocument } from './DocumentCard';
import { noMatch } from './DocumentList';
import { expiryLook } from './expiryLook';
import { useCategories } from './useCategories';
import { useHolderLabel } from './useHolderLabel';

const Holder = ({ document }) => (
    <Text color="label" numberOfLines={1}>
        {useHolderLabel(document)}
    </Text>
);

const Title = ({ document: { title, match } }) => (
    <Stack fill gap="none">
        <Text variant="strong" numberOfLines={1}>
            {title}
        </Text>
        {match?.context && <MatchInContext context={match.context} numberOfLines={1} />}
        {match && !match.context && (
            <Text variant="caption" color="secondary">
                {foundOn(match)}
            </Text>
        )}
    </Stack>
);

function expiryColumn(today) {
    const lookOf = ({ expiresOn }) => expiresOn && expiryLook(expiresOn, today);
    const isNear = (document) => ['warning', 'error'].includes(lookOf(document)?.tone);
    return {
        title: t('Expires'),
        sort: 'expires',
        width: 190,
        text: (document) => (document.expiresOn && !isNear(document) ? dayLabel(document.expiresOn) : null),
        tags: (document) => [isNear(document) && lookOf(document)],
    };
}

const columnsOf = (categories, today) => [
    {
        title: t('Title'),
        sort: 'title',
        flex: 2.4,
        leading: ({ category }, size) => (
            <IconTile icon={categories.of(category).icon} tone={categories.of(category).tone} size={size} />
        ),
        text: ({ title }) => title,
        render: (document) => <Title document={document} />,
    },
    { title: t('For'), sort: 'person', flex: 1.4, render: (document) => <Holder document={document} /> },
    { title: t('Category'), from: 760, text: ({ category }) => categories.of(category).label },
    { title: t('Version'), width: 80, from: 960, text: ({ version }) => numberLabel(version) },
    { title: t('Sent'), sort: '-sent', width: 120, text: ({ uploadedAt }) => dayLabel(uploadedAt) },
    expiryColumn(today),
];

export const useCategoryFilter = () =>
    choiceFilter(
        'category',
        t('Category'),
        useCategories().all.map(({ value, plural }) => ({ value, label: plural })),
    );

/** HR's list of documents. It takes the props of `DataList`. */
function DocumentTable({ empty, ...props }) {
    const navigation = useNavigation();
    const { q, category } = props.list.params;
    return (
        <DataList
            {...props}
            search={t('Search titles, text and people')}
            columns={columnsOf(useCategories(), useCompanyToday())}
            card={(document) => <DocumentCard asHr document={document} />}
            onOpen={(document) => openDocument(navigation, document, true)}
            empty={q || category ? noMatch() : empty}
        />
    );
}

export default DocumentTable;
