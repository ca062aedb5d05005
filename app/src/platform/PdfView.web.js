import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { t } from '../i18n';
import { useTheme } from '../theme/themed';

const loadEngine = () => import('./PdfView.engine.web');

/** Fetches pdf.js while the file is still on its way. */
export const preparePdfView = () => void loadEngine().catch(() => {});

export const canReadPdfText = true;

function PdfView({ ref, copy: { blob }, password, marks, onPage, onLocked, onError }) {
    const { colors } = useTheme();
    const container = useRef();
    const shown = useRef();
    const tellPage = useEffectEvent(onPage);
    const fail = useEffectEvent((error) =>
        error.name === 'PasswordException' ? onLocked() : onError(error),
    );
    useImperativeHandle(ref, () => ({
        zoomBy: (factor) => shown.current.zoomBy(factor),
        goTo: (page) => shown.current.goTo(page),
        readPages: () => shown.current.readPages(),
    }));
    useEffect(() => {
        const stop = new AbortController();
        const options = {
            blob,
            password,
            signal: stop.signal,
            onReady: (controls) => (shown.current = controls),
            onPage: (place) => tellPage(place),
        };
        loadEngine()
            .then(({ showPdf }) => showPdf(container.current, options))
            .catch((error) => stop.signal.aborted || fail(error));
        return () => stop.abort();
    }, [blob, password]);
    useEffect(() => void shown.current?.mark(marks), [marks]);

    return (
        <div style={styles.frame}>
            <div
                ref={container}
                role="document"
                aria-label={t('PDF pages')}
                tabIndex={0}
                style={{ ...styles.pages, background: colors.border }}
            >
                <div className="pdfViewer" />
            </div>
        </div>
    );
}

const styles = {
    frame: { flex: 1, position: 'relative' },
    pages: {
        position: 'absolute',
        inset: 0,
        overflowX: 'auto',
        overflowY: 'scroll',
        touchAction: 'pan-x pan-y',
    },
};

export default PdfView;
