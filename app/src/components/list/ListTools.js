import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { sizes } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import RoundButton from '../common/RoundButton';
import SearchBox from '../common/SearchBox';
import Stack from '../common/Stack';
import ArchiveButton from '../documents/ArchiveButton';
import { ask } from '../ui/dialogs';
import FilterSheet from './FilterSheet';

function Chip({ filter, value, onRemove }) {
    const title = filter.useText(filter, value) ?? '…';
    return (
        <ActionButton
            small
            kind="tinted"
            icon="times"
            title={title}
            label={t('Remove the filter {title}', { title })}
            onPress={onRemove}
        />
    );
}

/** A list's search box, filter button, a removable chip for each filter, and export. Children are more buttons. */
function ListTools({ list, columns, search, exportUrl, children }) {
    const isWide = useIsWide();
    const sortable = isWide ? [] : columns.filter(({ sort }) => sort);
    const chosen = list.filters.filter(({ name }) => list.filter[name]);
    const canFilter = list.filters.length + sortable.length > 0;
    async function choose() {
        const next = await ask(t('Filter'), (answer) => (
            <FilterSheet list={list} sortable={sortable} onDone={answer} />
        ));
        if (next) list.change(next);
    }
    return (
        <Stack row wrap gap="sm">
            {search ? (
                <Stack row gap="sm" style={isWide ? styles.finder : styles.whole}>
                    <SearchBox label={search} {...list.box} style={styles.search} />
                    {canFilter && (
                        <RoundButton
                            icon="filter"
                            label={t('Filter')}
                            color={chosen.length > 0 ? 'primary' : 'label'}
                            onPress={choose}
                        />
                    )}
                </Stack>
            ) : (
                canFilter && (
                    <ActionButton small kind="tinted" icon="filter" title={t('Filter')} onPress={choose} />
                )
            )}
            {chosen.map((filter) => (
                <Chip
                    key={filter.name}
                    filter={filter}
                    value={list.filter[filter.name]}
                    onRemove={() => list.change({ [filter.name]: undefined })}
                />
            ))}
            {isWide && <Stack fill />}
            {children}
            {exportUrl && (
                <ArchiveButton
                    small
                    icon="file-csv"
                    title={t('Export')}
                    url={exportUrl}
                    params={{ ...list.params, limit: undefined }}
                />
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    finder: { width: sizes.narrowColumn, maxWidth: '100%' },
    whole: { width: '100%' },
    search: { flex: 1 },
});

export default ListTools;
