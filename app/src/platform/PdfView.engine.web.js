import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import './PdfView.css';
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { marking } from './PdfView.marks.web';

pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
// The viewer finds the library on the global object, so it loads second.
const { EventBus, LinkTarget, PDFLinkService, PDFViewer } =
    await import('pdfjs-dist/legacy/web/pdf_viewer.mjs');

const WIDEST_PAGE_PX = 920;
const ZOOM_RANGE = [0.4, 6];
const REDRAW_AFTER_MS = 200;

/** vite.config.mjs puts pdf.js's data files here. */
const dataUrl = (folder) => `${import.meta.env.BASE_URL}assets/pdfjs-${pdfjs.version}/${folder}/`;

function viewerIn(container, signal) {
    const eventBus = new EventBus();
    const linkService = new PDFLinkService({
        eventBus,
        externalLinkTarget: LinkTarget.BLANK,
        ignoreDestinationZoom: true,
    });
    // With no scripting manager, a file's scripts never run. Forms are drawn as they were saved.
    const viewer = new PDFViewer({
        container,
        eventBus,
        linkService,
        abortSignal: signal,
        removePageBorders: true,
        annotationMode: pdfjs.AnnotationMode.ENABLE,
        annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    });
    linkService.setViewer(viewer);
    return viewer;
}

/** Fits the page to the width until the person zooms, by a pinch, Ctrl and the wheel, or the result. */
function zooming(viewer, signal) {
    const { container } = viewer;
    let fitted;
    let wanted;
    function fit() {
        if (container.clientWidth === 0 || wanted !== fitted) return;
        const { width, scale } = viewer.getPageView(0);
        fitted = wanted = (Math.min(WIDEST_PAGE_PX, container.clientWidth - 24) / width) * scale;
        viewer.currentScale = fitted;
    }
    // pdf.js rounds each step, so the small ones of a slow pinch add up here.
    function zoomBy(factor, origin) {
        wanted = Math.min(fitted * ZOOM_RANGE[1], Math.max(fitted * ZOOM_RANGE[0], wanted * factor));
        const scaleFactor = wanted / viewer.currentScale;
        viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_AFTER_MS });
    }
    function onWheel(event) {
        if (!event.ctrlKey) return;
        event.preventDefault();
        zoomBy(Math.exp(-Math.max(-20, Math.min(20, event.deltaY)) / 100), [event.clientX, event.clientY]);
    }
    fit();
    const sizes = new ResizeObserver(fit);
    sizes.observe(container);
    signal.addEventListener('abort', () => sizes.disconnect());
    container.addEventListener('wheel', onWheel, { passive: false, signal });
    const onPinching = (origin, before, after) => zoomBy(after / before, origin);
    new pdfjs.TouchManager({ container, signal, onPinching });
    return zoomBy;
}

/** The viewer has one scale for all pages, so a page of another width than the first is given its own. */
function evenWidths(viewer) {
    const widthOf = ({ viewport }) =>
        viewport.rawDims[viewport.rotation % 180 ? 'pageHeight' : 'pageWidth'] * viewport.userUnit;
    function even() {
        const [first, ...others] = Array.from({ length: viewer.pagesCount }, (_, at) =>
            viewer.getPageView(at),
        );
        const odd = others.filter((view) => Math.abs(widthOf(view) - widthOf(first)) > 1);
        for (const view of odd) {
            view.update({ scale: (viewer.currentScale * widthOf(first)) / widthOf(view) });
            view.div.style.setProperty('--scale-factor', view.viewport.scale);
        }
        if (odd.length > 0) viewer.update();
    }
    viewer.eventBus.on('pagesloaded', even);
    viewer.eventBus.on('scalechanging', even);
}

async function readPages(pdf) {
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
        const { items } = await (await pdf.getPage(number)).getTextContent();
        pages.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
    }
    return pages;
}

/** Draws the pages that are in view, until `signal` aborts. `onReady` is given `{ zoomBy, goTo, mark, readPages }`. */
export async function showPdf(container, { blob, password, signal, onReady, onPage }) {
    const data = await blob.arrayBuffer();
    signal.throwIfAborted();
    const task = pdfjs.getDocument({
        data,
        password,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
        cMapUrl: dataUrl('cmaps'),
        iccUrl: dataUrl('iccs'),
        standardFontDataUrl: dataUrl('standard_fonts'),
        wasmUrl: dataUrl('wasm'),
    });
    const viewer = viewerIn(container, signal);
    signal.addEventListener('abort', () => {
        viewer.setDocument(null);
        task.destroy();
    });
    const pdf = await task.promise;
    // The viewer only logs a first page that cannot be read.
    await pdf.getPage(1);
    const isLaidOut = new Promise((resolve) => viewer.eventBus.on('pagesinit', resolve));
    evenWidths(viewer);
    viewer.setDocument(pdf);
    viewer.linkService.setDocument(pdf);
    await isLaidOut;

    const zoomBy = zooming(viewer, signal);
    container.scrollTop = 0;
    const tell = () => onPage({ page: viewer.currentPageNumber, pageCount: pdf.numPages });
    viewer.eventBus.on('pagechanging', tell);
    const goTo = (page) => (viewer.currentPageNumber = page);
    onReady({ zoomBy, goTo, mark: marking(viewer, signal), readPages: () => readPages(pdf) });
    tell();
}
