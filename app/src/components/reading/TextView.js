import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { column, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import TextBlock from './TextBlock';

// A long document comes in parts, each drawn whole, since a screen reader loses its place in a virtual list.
const PAGES_A_PART = 25;
const [LEAST_SCALE, MOST_SCALE] = [0.8, 2.5];
const ABOVE_A_MATCH = 96;

const partOf = (page) => Math.floor((page - 1) / PAGES_A_PART);

/** Neighbouring items are one list. */
function groupsOf(blocks) {
    const groups = [];
    for (const block of blocks.filter(({ kind }) => kind !== 'margin')) {
        if (block.kind === 'item' && groups.at(-1)?.[0].kind === 'item') groups.at(-1).push(block);
        else groups.push([block]);
    }
    return groups;
}

/** A document's `pages` of blocks, reflowed. It stands in for `PdfView`, and zooming changes its `scale`. */
function TextView({ ref, pages, marks, scale, onScale, onPage, onShowPdf }) {
    const styles = useStyles();
    const [scroller, content] = [useRef(), useRef()];
    const views = useRef(new Map());
    const tops = useRef(new Map());
    const [aim, setAim] = useState({ page: 1 });
    const aimedY = useRef();
    const shownPage = useRef();
    const first = partOf(aim.page) * PAGES_A_PART + 1;
    const part = pages.slice(first - 1, first - 1 + PAGES_A_PART);
    const goTo = (page) => setAim({ page: Math.min(page, pages.length) });
    useImperativeHandle(ref, () => ({
        goTo,
        zoomBy: (factor) => onScale(Math.min(MOST_SCALE, Math.max(LEAST_SCALE, scale * factor))),
    }));

    const [followed, setFollowed] = useState();
    if (marks?.current !== followed) {
        setFollowed(marks?.current);
        if (marks?.current) setAim(marks.current);
    }

    const hold = (key) => (view) => void (view ? views.current.set(key, view) : views.current.delete(key));
    const measure = (key, use) => views.current.get(key)?.measureLayout(content.current, use);
    function tell(page) {
        if (page !== shownPage.current) onPage({ page, pageCount: pages.length });
        shownPage.current = page;
    }
    const showAim = useEffectEvent(() => {
        function scrollTo(y) {
            aimedY.current = Math.max(0, y);
            scroller.current?.scrollTo({ y: aimedY.current, animated: false });
        }
        const { page, block, start } = aim;
        tell(page);
        if (views.current.has(block))
            measure(block, (x, y, width, height) =>
                scrollTo(y + (height * start) / block.text.length - ABOVE_A_MATCH),
            );
        else measure(page, (x, y) => scrollTo(page === first ? 0 : y));
    });
    useEffect(() => showAim(), [aim]);

    const measurePages = () =>
        part.forEach((_, at) => measure(first + at, (x, y) => tops.current.set(first + at, y)));
    function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const numbers = part.map((_, at) => first + at);
        const endY = contentSize.height - layoutMeasurement.height;
        // The page that was asked for stays the current one until the reader moves.
        if (Math.abs(Math.min(aimedY.current, endY) - contentOffset.y) < 2) return;
        aimedY.current = undefined;
        const isAtEnd = contentOffset.y >= endY - 1;
        tell(
            isAtEnd
                ? numbers.at(-1)
                : (numbers.findLast((page) => tops.current.get(page) <= contentOffset.y + ABOVE_A_MATCH) ??
                      first),
        );
    }

    const renderBlock = (page) => (block, at) => (
        <View
            key={at}
            ref={hold(block)}
            collapsable={false}
            role={block.kind === 'item' ? 'listitem' : undefined}
        >
            <TextBlock
                {...{ block, page, scale, onShowPdf }}
                term={marks?.term}
                currentStart={marks?.current?.block === block ? marks.current.start : undefined}
            />
        </View>
    );
    const renderPage = (blocks, page) => (
        <View key={page} ref={hold(page)} collapsable={false} style={styles.page}>
            {page > 1 && (
                <Text variant="caption" color="secondary" style={styles.number}>
                    {t('Page {page}', { page })}
                </Text>
            )}
            {groupsOf(blocks).map((group, at) =>
                group[0].kind === 'item' ? (
                    <View key={at} role="list" style={styles.list}>
                        {group.map(renderBlock(page))}
                    </View>
                ) : (
                    renderBlock(page)(group[0], at)
                ),
            )}
        </View>
    );
    const next = first + part.length;
    return (
        <ScrollView
            ref={scroller}
            role="document"
            aria-label={t('Text of the document')}
            tabIndex={0}
            onScroll={onScroll}
            scrollEventThrottle={100}
            onContentSizeChange={measurePages}
            style={styles.paper}
        >
            <View ref={content} collapsable={false} style={styles.content}>
                <Text variant="caption" color="secondary">
                    {t('This text is made from the PDF. The PDF is the document that counts.')}
                </Text>
                {first > 1 && (
                    <ActionButton
                        small
                        kind="tinted"
                        title={t('Earlier pages')}
                        onPress={() => goTo(first - 1)}
                    />
                )}
                {part.map((blocks, at) => renderPage(blocks, first + at))}
                {next <= pages.length && (
                    <ActionButton small title={t('Read on')} onPress={() => goTo(next)} />
                )}
            </View>
        </ScrollView>
    );
}

const useStyles = themed(({ colors }) => ({
    paper: { backgroundColor: colors.card },
    content: { ...column, padding: space.lg, gap: space.lg },
    page: { gap: space.md },
    list: { gap: space.sm },
    number: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));

export default TextView;
