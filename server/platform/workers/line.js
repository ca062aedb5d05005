const PRIORITIES = ['normal', 'low', 'lowest'];

const kindOf = ({ url, name }) => `${url} ${name}`;

/** Waiting tasks. A higher `priority` goes first, and within one, different kinds of task take turns. */
export function taskLine() {
    const levels = new Map(PRIORITIES.map((priority) => [priority, new Map()]));
    const first = () => [...levels.values()].flatMap((kinds) => [...kinds.values()])[0]?.[0];
    return {
        first,
        add(task) {
            const [kinds, kind] = [levels.get(task.priority), kindOf(task)];
            if (!kinds.has(kind)) kinds.set(kind, []);
            kinds.get(kind).push(task);
        },
        /** Takes the first task out, and sends its kind to the back. */
        shift() {
            const [kinds, kind] = [levels.get(first().priority), kindOf(first())];
            const tasks = kinds.get(kind);
            kinds.delete(kind);
            if (tasks.length > 1) kinds.set(kind, tasks.slice(1));
            return tasks[0];
        },
    };
}
