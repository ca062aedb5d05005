/** `current` is the row that the keys act on. A range runs from `anchor`, and adds to what was selected `before`. */
export const NO_SELECTION = { current: null, anchor: null, before: [], ids: [] };

const anchoredAt = (id, ids) => ({ current: id, anchor: id, before: ids, ids });

const CHANGES = {
    move: ({ ids }, { id }) => anchoredAt(id, ids),
    toggle: ({ ids }, { id }) =>
        anchoredAt(id, ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
    extend(state, { id }, order) {
        const anchor = [state.anchor, state.current, order[0]].find((one) => order.includes(one));
        const [from, to] = [order.indexOf(anchor), order.indexOf(id)].sort((one, other) => one - other);
        const ids = [...new Set([...state.before, ...order.slice(from, to + 1)])];
        return { ...state, current: id, anchor, ids };
    },
    set: ({ current }, { ids }) => anchoredAt(current, ids),
    reset: () => NO_SELECTION,
};

/** The selection after a change of `{ type, ... }`, among rows whose ids are in `order`. */
export const changeSelection = (state, change, order) => CHANGES[change.type](state, change, order);
