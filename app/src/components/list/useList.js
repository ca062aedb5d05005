import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';

const ROWS_A_PAGE = 100;

/**
 * What a `DataList` is asked for, kept in the screen's address: the search, the sort (`name` or `-name`) and the
 * `filters` (see filters.js). `params` is all of it as the query of the list's route.
 */
export function useList({ sort: firstSort, filters = [] } = {}) {
    const { setParams } = useNavigation();
    const { params: address = {} } = useRoute();
    const { q, box } = useSearch(address.q);
    useEffect(() => setParams({ q }), [setParams, q]);
    const filter = Object.fromEntries(filters.map(({ name }) => [name, address[name]]));
    const sort = address.sort ?? firstSort;
    const limit = useIsWide() ? ROWS_A_PAGE : undefined;
    return { params: { ...filter, q, sort, limit }, filters, filter, sort, box, change: setParams };
}
