const lastTurns = {};

/** Runs `task` once every earlier task of this name has ended. */
export function inTurn(name, task) {
    const turn = (lastTurns[name] ?? Promise.resolve()).then(task);
    lastTurns[name] = turn.catch(() => {});
    return turn;
}
