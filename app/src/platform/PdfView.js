import { useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../theme/tokens';

const FIT_WIDTH = 0;
const MOST_ZOOM = 5;

const followLink = (url) => /^(https?|mailto|tel):/i.test(url) && Linking.openURL(url).catch(() => {});

/** The phone's viewer is part of the app, so there is nothing to fetch. */
export const preparePdfView = () => {};

/**
 * The pages of a local copy. It calls `onPage({ page, pageCount })` as they come into view, and `onLocked`
 * when `password` is missing or wrong. Its `ref` has `zoomBy(factor)` and `goTo(page)`.
 */
function PdfView({ ref, copy, password = '', onPage, onLocked, onError }) {
    const pdf = useRef();
    // Android redraws the document whenever a prop changes, so a pinch is not fed back as one.
    const shownScale = useRef(1);
    const [scale, setScale] = useState(1);
    const isLoaded = useRef(false);
    useImperativeHandle(ref, () => ({
        zoomBy(factor) {
            shownScale.current = Math.min(MOST_ZOOM, Math.max(1, shownScale.current * factor));
            setScale(shownScale.current);
        },
        goTo: (page) => pdf.current.setPage(page),
    }));
    function onLoadComplete(pageCount) {
        if (!isLoaded.current) onPage({ page: 1, pageCount });
        isLoaded.current = true;
    }
    return (
        <Pdf
            ref={pdf}
            source={{ uri: copy.uri }}
            password={password}
            trustAllCerts={false}
            fitPolicy={FIT_WIDTH}
            scale={scale}
            maxScale={MOST_ZOOM}
            accessibilityLabel="PDF pages"
            onLoadComplete={onLoadComplete}
            onPageChanged={(page, pageCount) => onPage({ page, pageCount })}
            onScaleChanged={(next) => (shownScale.current = next)}
            onPressLink={followLink}
            onError={(error) => (/^Password required/.test(error.message) ? onLocked() : onError(error))}
            style={styles.pages}
        />
    );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colors.border } });

export default PdfView;
