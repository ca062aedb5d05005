/* pdf.js's style sheet would let the whole app follow a dark system theme. */
html:root {
    color-scheme: light;
}

.pdfViewer.removePageBorders {
    padding-top: 12px;
}
