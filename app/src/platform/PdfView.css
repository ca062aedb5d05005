/* pdf.js's style sheet would let the whole app follow a dark system theme. */
html:root {
    color-scheme: light;
}

.pdfViewer.removePageBorders {
    padding-top: 12px;
}

/* Pages are white in either theme. */
::highlight(found) {
    background-color: rgb(250 204 21 / 45%);
}

::highlight(current) {
    background-color: rgb(249 115 22 / 55%);
}
