import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { column, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Spinner from '../common/Spinner';
import BlankSlate from './BlankSlate';
import Loaded from './Loaded';

const keyOf = ({ id }) => id;
const Gap = () => <View style={styles.gap} />;

/** The rows of a `readPages` query's pages so far. */
export const useRows = ({ currentData }) =>
    useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);

/** The props with which a FlatList loads a query's pages, and shows its loading, empty and failed states. */
export function pagingProps(query, empty) {
    const { hasNextPage, isFetching, isError, isFetchingNextPage, fetchNextPage } = query;
    const more = isError && !isFetching && (
        <ActionButton kind="plain" small title={t('Load more')} onPress={fetchNextPage} />
    );
    return {
        keyExtractor: keyOf,
        ListEmptyComponent: <Loaded query={query}>{() => <BlankSlate {...empty} />}</Loaded>,
        ListFooterComponent: isFetchingNextPage ? <Spinner /> : (hasNextPage && more) || null,
        onEndReached: hasNextPage && !isFetching && !isError ? () => fetchNextPage() : undefined,
        onEndReachedThreshold: 1.5,
        keyboardShouldPersistTaps: 'handled',
        tabIndex: 0,
    };
}

/**
 * A virtual list over a `readPages` query. `empty` holds a BlankSlate's props. `items` replaces the query's own,
 * for a list that adds or groups rows.
 */
function PagedList({ query, items, header, empty, ...props }) {
    const loaded = useRows(query);
    return (
        <FlatList
            {...pagingProps(query, empty)}
            data={items ?? loaded}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ItemSeparatorComponent={Gap}
            windowSize={9}
            refreshControl={useRefreshControl(query.refetch)}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    // The last row must clear the add button.
    content: { ...column, padding: space.lg, paddingBottom: 88 },
    header: { gap: space.md, marginBottom: space.md },
    gap: { height: space.md },
});

export default PagedList;
