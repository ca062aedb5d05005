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

/**
 * A virtual list over a `readPages` query, with its loading, empty and failed states. `empty` holds a
 * BlankSlate's props. `items` replaces the query's own, for a list that adds or groups rows.
 */
function PagedList({ query, items, header, empty, ...props }) {
    const { currentData, hasNextPage, isFetching, isError, isFetchingNextPage, fetchNextPage, refetch } =
        query;
    const loaded = useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);
    const more = isError && !isFetching && (
        <ActionButton kind="plain" small title={t('Load more')} onPress={fetchNextPage} />
    );
    return (
        <FlatList
            data={items ?? loaded}
            keyExtractor={keyOf}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListEmptyComponent={<Loaded query={query}>{() => <BlankSlate {...empty} />}</Loaded>}
            ListFooterComponent={isFetchingNextPage ? <Spinner /> : (hasNextPage && more) || null}
            ItemSeparatorComponent={Gap}
            onEndReached={hasNextPage && !isFetching && !isError ? () => fetchNextPage() : undefined}
            onEndReachedThreshold={1.5}
            windowSize={9}
            refreshControl={useRefreshControl(refetch)}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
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
