import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { t } from '../i18n';
import { themed } from '../theme/themed';

const FIT_WIDTH = 0;
const MOST_ZOOM = 5;
// Android fits the widest page. iOS fits one, so a wider page needs zooming out.
const LEAST_ZOOM = Platform.OS === 'ios' ? 0.5 : 1;

const followLink = (url) => /^(https?|mailto|tel):/i.test(url) && Linking.openURL(url).catch(() => {});

/** The phone's viewer is part of the app, so there is nothing to fetch. */
export const preparePdfView = () => {};

/** It can neither give a page's text nor mark it. */
export const canReadPdfText = false;

/**
 * The pages of a local copy. It calls `onPage({ page, pageCount })` as they come into view, and `onLocked`
 * when `password` is missing or wrong. Its `ref` has `zoomBy(factor)` and `goTo(page)`, and where
 * `canReadPdfText` also `readPages()`. It shows the page of `marks.current`, a match of `marks.term`.
 */
function PdfView({ ref, copy, password = '', marks, onPage, onLocked, onError }) {
    const styles = useStyles();
    const pdf = useRef();
    // The viewer redraws at its `page` whenever a prop changes, so what it shows is fed back only with a zoom.
    const shown = useRef({ page: 1, scale: 1 });
    const [{ page, scale }, setView] = useState({ page: 1, scale: 1 });
    const isLoaded = useRef(false);
    useImperativeHandle(ref, () => ({
        zoomBy(factor) {
            shown.current.scale = Math.min(MOST_ZOOM, Math.max(LEAST_ZOOM, shown.current.scale * factor));
            setView({ ...shown.current });
        },
        goTo: (wanted) => pdf.current.setPage(wanted),
    }));
    const match = marks?.current;
    useEffect(() => {
        if (match) pdf.current.setPage(match.page);
    }, [match]);
    function onLoadComplete(pageCount) {
        if (!isLoaded.current) onPage({ page: 1, pageCount });
        isLoaded.current = true;
    }
    function onPageChanged(next, pageCount) {
        shown.current.page = next;
        onPage({ page: next, pageCount });
    }
    return (
        <Pdf
            ref={pdf}
            source={{ uri: copy.uri }}
            password={password}
            trustAllCerts={false}
            fitPolicy={FIT_WIDTH}
            page={page}
            scale={scale}
            minScale={LEAST_ZOOM}
            maxScale={MOST_ZOOM}
            accessibilityLabel={t('PDF pages')}
            onLoadComplete={onLoadComplete}
            onPageChanged={onPageChanged}
            onScaleChanged={(next) => (shown.current.scale = next)}
            onPressLink={followLink}
            onError={(error) => (/^Password required/.test(error.message) ? onLocked() : onError(error))}
            style={styles.pages}
        />
    );
}

const useStyles = themed(({ colors }) => ({ pages: { flex: 1, backgroundColor: colors.border } }));

export default PdfView;
