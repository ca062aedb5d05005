import { useState } from 'react';
import { DOCUMENT_CATEGORIES } from '../../../../rules/documents';
import { wordsOf } from '../../../../rules/text';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { useDocumentsInfiniteQuery } from '../../services/documents.service';
import { isPassing } from '../../services/http.service';
import SearchBox from '../common/SearchBox';
import PagedList, { useRows } from '../ui/PagedList';
import Pills from '../ui/Pills';
import Strip from '../ui/Strip';
import DocumentCard from './DocumentCard';
import { useCategories } from './useCategories';
import { usePins } from './usePins';

export const noMatch = () => ({
    icon: 'search',
    title: t('Nothing matches'),
    hint: t('Try other words, or another category.'),
});

function titleHas({ title }, q = '') {
    const words = wordsOf(title);
    return wordsOf(q).every((asked) => words.some((word) => word.startsWith(asked)));
}

const KEPT = 'kept';

/** Of a company's own categories, a person is shown those that they have something in. */
function categoryOptions(categories, held, counts) {
    const isOffered = ({ value }) => DOCUMENT_CATEGORIES.includes(value) || held?.[value] > 0;
    const total = counts ? Object.values(counts).reduce((a, b) => a + b) : undefined;
    return [
        { value: undefined, label: t('All'), count: total },
        ...categories
            .filter(isOffered)
            .map(({ value, plural }) => ({ value, label: plural, count: counts?.[value] })),
    ];
}

/** One person's documents with search and categories. `filter` takes the query of `GET /documents`; `empty` a BlankSlate's props. */
function DocumentList({ filter, asHr, header, empty }) {
    const { q, box } = useSearch();
    const [shelf, setShelf] = useState();
    const pins = usePins();
    const hasPins = !asHr && pins.length > 0;
    const category = shelf === KEPT ? undefined : shelf;
    const whole = useDocumentsInfiniteQuery(filter);
    const narrowed = useDocumentsInfiniteQuery({ ...filter, category, q });
    const listed = useRows(whole);
    const isNarrowed = Boolean(category || q);
    const isCutOff = isNarrowed && whole.currentData && narrowed.error && isPassing(narrowed.error);
    const onKept = shelf === KEPT && hasPins;

    const asListed = (pin) => listed.find(({ id }) => id === pin.id) ?? pin;
    const fromDevice = () =>
        (onKept ? pins.map(asListed) : listed).filter(
            (document) => (!category || document.category === category) && titleHas(document, q),
        );
    const [all, ...options] = categoryOptions(
        useCategories().all,
        whole.data?.pages[0].counts,
        (isCutOff && q ? null : narrowed.data)?.pages[0].counts,
    );
    const kept = hasPins ? [{ value: KEPT, label: t('Kept offline'), count: pins.length }] : [];
    return (
        <PagedList
            query={isCutOff || onKept ? whole : narrowed}
            items={isCutOff || onKept ? fromDevice() : undefined}
            renderItem={({ item }) => <DocumentCard document={item} asHr={asHr} />}
            header={
                <>
                    {header}
                    <SearchBox label={t('Search titles and text')} {...box} />
                    <Pills
                        scroll
                        label={t('Category')}
                        options={[all, ...kept, ...options]}
                        value={onKept ? KEPT : category}
                        onChange={setShelf}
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
