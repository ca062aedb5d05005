import { useState } from 'react';
import { wordsOf } from '../../../../rules/text';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { useDocumentsInfiniteQuery } from '../../services/documents.service';
import { isPassing } from '../../services/http.service';
import SearchBox from '../common/SearchBox';
import PagedList from '../ui/PagedList';
import Pills from '../ui/Pills';
import Strip from '../ui/Strip';
import DocumentCard from './DocumentCard';
import { useCategories } from './useCategories';

const noMatch = () => ({
    icon: 'search',
    title: t('Nothing matches'),
    hint: t('Try other words, or another category.'),
});

function titleHas({ title }, q = '') {
    const words = wordsOf(title);
    return wordsOf(q).every((asked) => words.some((word) => word.startsWith(asked)));
}

const categoryOptions = (categories, counts) => [
    {
        value: undefined,
        label: t('All'),
        count: counts ? Object.values(counts).reduce((a, b) => a + b) : undefined,
    },
    ...categories.map(({ value, plural }) => ({
        value,
        label: plural,
        count: counts?.[value],
    })),
];

/** Documents with search and categories. `filter` takes the query of `GET /documents`; `empty` a BlankSlate's props. */
function DocumentList({ filter, asHr, header, empty }) {
    const { q, box } = useSearch();
    const [category, setCategory] = useState();
    const whole = useDocumentsInfiniteQuery(filter);
    const narrowed = useDocumentsInfiniteQuery({ ...filter, category, q });
    const categories = useCategories().all;
    const isNarrowed = Boolean(category || q);

    const isCutOff = isNarrowed && whole.currentData && narrowed.error && isPassing(narrowed.error);
    const fromDevice = () =>
        whole.currentData.pages
            .flatMap(({ items }) => items)
            .filter((document) => (!category || document.category === category) && titleHas(document, q));
    return (
        <PagedList
            query={isCutOff ? whole : narrowed}
            items={isCutOff ? fromDevice() : undefined}
            renderItem={({ item }) => (
                <DocumentCard document={item} asHr={asHr} isFoundInText={!titleHas(item, q)} />
            )}
            header={
                <>
                    {header}
                    <SearchBox label={t('Search titles and text')} {...box} />
                    <Pills
                        scroll
                        label={t('Category')}
                        options={categoryOptions(
                            categories,
                            (isCutOff && q ? null : narrowed.data)?.pages[0].counts,
                        )}
                        value={category}
                        onChange={setCategory}
                    />
                    {Boolean(isCutOff && q) && (
                        <Strip
                            tone="neutral"
                            icon="wifi"
                            text={t('With no connection, only titles are searched.')}
                        />
                    )}
                </>
            }
            empty={isNarrowed ? noMatch() : empty}
        />
    );
}

export default DocumentList;
