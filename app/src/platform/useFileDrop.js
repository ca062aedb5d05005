/** Files are dropped only in a browser. There, this says whether some are being dragged over the page. */
export const useFileDrop = () => null;
