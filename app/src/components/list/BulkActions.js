import { t } from '../../i18n';
import { toastError } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { MOST_SELECTED } from './useSelection';

/** How many rows are selected, and what can be done with them. An action that resolves to true ends the selection. */
function BulkActions({ selection: { selected, isAll, isLoading, selectAll }, actions, onDone }) {
    const count = selected.length;
    const isTooMany = count > MOST_SELECTED;
    const perform = (run) => Promise.resolve(run(selected)).then((isDone) => isDone && onDone(), toastError);
    return (
        <Stack row wrap gap="sm">
            <Text variant="strong" role="status">
                {count >= MOST_SELECTED && (isTooMany || !isAll)
                    ? t('{count, number} selected. The most at once is {most, number}.', {
                          count,
                          most: MOST_SELECTED,
                      })
                    : t('{count, number} selected', { count })}
            </Text>
            {!isAll && count < MOST_SELECTED && (
                <ActionButton
                    small
                    kind="plain"
                    title={t('Select all')}
                    busy={isLoading}
                    onPress={selectAll}
                />
            )}
            <ActionButton small kind="plain" title={t('Stop selecting')} onPress={onDone} />
            {count > 0 &&
                actions(selected)
                    .filter(Boolean)
                    .map(({ run, ...button }, at) => (
                        <ActionButton
                            key={at}
                            small
                            disabled={isTooMany}
                            {...button}
                            onPress={() => perform(run)}
                        />
                    ))}
        </Stack>
    );
}

export default BulkActions;
