import { findable, matchesIn } from '../../../rules/find';

/** The ranges of a page's invisible text layer that have the term. */
function rangesIn(layer, term) {
    const pieces = [];
    let text = '';
    const walker = document.createTreeWalker(layer);
    while (walker.nextNode()) {
        const node = walker.currentNode;
        if (node.nodeType === Node.TEXT_NODE) pieces.push({ node, from: text.length });
        text += node.nodeName === 'BR' ? '\n' : (node.nodeValue ?? '');
    }
    return matchesIn(findable(text), term).map(({ start, end }) => {
        const [first, last] = [start, end - 1].map((at) => pieces.findLast(({ from }) => from <= at));
        const range = new Range();
        range.setStart(first.node, start - first.from);
        range.setEnd(last.node, end - last.from);
        return range;
    });
}

function bringIntoView(container, range) {
    const [box, frame] = [range.getBoundingClientRect(), container.getBoundingClientRect()];
    const isAside = box.left < frame.left || box.right > frame.right;
    container.scrollBy(
        isAside ? box.left - frame.left - frame.width / 3 : 0,
        box.top - frame.top - frame.height / 3,
    );
}

/** Returns `mark({ term, current })`, which marks the term on each page as it is drawn, and shows the current match. */
export function marking(viewer, signal) {
    let [marks, isShown] = [{}, true];
    // A browser without highlights still goes to each match.
    const clear = () => CSS.highlights?.clear();
    function paint() {
        clear();
        if (!marks.term) return;
        const [all, chosen] = [[], []];
        const { page, nth } = marks.current ?? {};
        for (const layer of viewer.container.querySelectorAll('.textLayer')) {
            const ranges = rangesIn(layer, marks.term);
            const current =
                Number(layer.parentElement.dataset.pageNumber) === page && (ranges[nth] ?? ranges.at(-1));
            ranges.forEach((range) => (range === current ? chosen : all).push(range));
            if (current && !isShown && !layer.hidden) {
                bringIntoView(viewer.container, current);
                isShown = true;
            }
        }
        CSS.highlights?.set('found', new Highlight(...all)).set('current', new Highlight(...chosen));
    }
    viewer.eventBus.on('textlayerrendered', paint);
    signal.addEventListener('abort', clear);
    return (next = {}) => {
        [marks, isShown] = [next, !next.current];
        if (next.current) viewer.currentPageNumber = next.current.page;
        paint();
    };
}
