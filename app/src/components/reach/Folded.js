import { useState } from 'react';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';

/** The `first` of a list of rows, and a button for the rest. */
function Folded({ first = 10, children: rows }) {
    const [isOpen, setOpen] = useState(false);
    if (isOpen || rows.length <= first) return rows;
    return (
        <>
            {rows.slice(0, first)}
            <ActionButton
                small
                kind="plain"
                title={t('Show all {count, number}', { count: rows.length })}
                onPress={() => setOpen(true)}
            />
        </>
    );
}

export default Folded;
