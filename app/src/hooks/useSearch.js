import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A search box's state: `box` holds its props, and `q` the text once typing pauses, or undefined when empty. */
export function useSearch(first) {
    const [value, onChangeText] = useState(first ?? '');
    const [q, setQ] = useState(first);
    useEffect(() => {
        const timer = setTimeout(() => setQ(value.trim() || undefined), value ? PAUSE_MS : 0);
        return () => clearTimeout(timer);
    }, [value]);
    return { q, box: { value, onChangeText } };
}
