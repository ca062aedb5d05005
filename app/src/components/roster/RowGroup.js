import { useState } from 'react';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import TitledGroup from '../ui/TitledGroup';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

/** A titled card of rows that shows its first few, and nothing where there are no `items`. Children go above the rows. */
function RowGroup({ items, render, flush = true, children, ...heading }) {
    const [shown, setShown] = useState(FIRST_ROWS);
    const count = items.length - shown;
    return (
        items.length > 0 && (
            <TitledGroup flush={flush} {...heading}>
                {children}
                {items.slice(0, shown).map(render)}
                {count > 0 && (
                    <ActionButton
                        kind="plain"
                        small
                        title={t('Show more ({count, number})', { count })}
                        onPress={() => setShown(shown + MORE_ROWS)}
                    />
                )}
            </TitledGroup>
        )
    );
}

export default RowGroup;
