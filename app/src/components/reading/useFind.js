import { useDeferredValue, useMemo, useState } from 'react';
import { findable, matchesIn } from '../../../../rules/find';

const matchesOf = (pages, term) =>
    pages.flatMap((blocks, at) =>
        blocks
            .flatMap((block) =>
                matchesIn(block.ready, term).map((match) => ({ ...match, block: block.source })),
            )
            .map((match, nth) => ({ ...match, page: at + 1, nth })),
    );

/**
 * Finds what is `typed` in pages of blocks, starting from `fromPage`. The `current` match has its `page`, which
 * `nth` it is there, its `block`, and its `start` and `end` in that. `step(1)` and `step(-1)` go round them all.
 */
export function useFind(pages, typed, fromPage) {
    const term = useDeferredValue(typed.trim());
    const ready = useMemo(
        () => pages?.map((blocks) => blocks.map((source) => ({ source, ready: findable(source.text) }))),
        [pages],
    );
    const matches = useMemo(() => (ready && term ? matchesOf(ready, term) : []), [ready, term]);
    const [chosen, choose] = useState({});
    const count = matches.length;
    const index =
        chosen.matches === matches
            ? chosen.index
            : Math.max(
                  0,
                  matches.findIndex(({ page }) => page >= fromPage),
              );
    return {
        term,
        isAnswered: Boolean(ready && term),
        count,
        index,
        current: matches[index],
        step: (by) => count > 0 && choose({ matches, index: (index + by + count) % count }),
    };
}
