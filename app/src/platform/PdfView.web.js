import { useEffect, useRef } from 'react';
import { colors } from '../theme/tokens';

async function loadPdfJs() {
    const [pdfjs, worker] = await Promise.all([
        import('pdfjs-dist/legacy/build/pdf.mjs'),
        import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?url'),
        import('pdfjs-dist/legacy/web/pdf_viewer.css'),
    ]);
    pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
    // The viewer finds the library on the global object, so it loads second.
    return { ...pdfjs, ...(await import('pdfjs-dist/legacy/web/pdf_viewer.mjs')) };
}

function PdfView({ copy, onLoad, onError }) {
    const container = useRef();
    useEffect(() => {
        let task;
        let isGone = false;
        async function show() {
            const [{ getDocument, EventBus, PDFViewer }, data] = await Promise.all([
                loadPdfJs(),
                copy.blob.arrayBuffer(),
            ]);
            if (isGone) return;
            task = getDocument({ data });
            const pdf = await task.promise;
            const eventBus = new EventBus();
            const viewer = new PDFViewer({ container: container.current, eventBus });
            eventBus.on('pagesinit', () => (viewer.currentScaleValue = 'auto'));
            viewer.setDocument(pdf);
            onLoad({ pageCount: pdf.numPages });
        }
        show().catch((error) => isGone || onError(error));
        return () => {
            isGone = true;
            task?.destroy();
        };
    }, [copy, onLoad, onError]);

    return (
        <div style={styles.frame}>
            <div ref={container} role="document" aria-label="PDF pages" tabIndex={0} style={styles.pages}>
                <div className="pdfViewer" />
            </div>
        </div>
    );
}

const styles = {
    frame: { flex: 1, position: 'relative' },
    pages: { position: 'absolute', inset: 0, overflow: 'auto', background: colors.border },
};

export default PdfView;
