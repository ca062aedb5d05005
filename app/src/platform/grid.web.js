export const CELL_ROLE = 'gridcell';

/** The props with which a table takes keys. `actions` are by key, as `End` or `mod+a`, and learn if Shift is down. */
export const gridKeys = (actions) => ({
    onKeyDown(event) {
        const { key, ctrlKey, metaKey, altKey, shiftKey, target, currentTarget } = event;
        const action = actions[ctrlKey || metaKey ? `mod+${key}` : key];
        if (!action || altKey || target !== currentTarget) return;
        event.preventDefault();
        action(shiftKey);
    },
    // After a click on a row, the keys go on from there.
    onFocus({ target, currentTarget }) {
        if (target.tabIndex < 0) currentTarget.focus({ preventScroll: true });
    },
});
