import jsQR from 'jsqr';
import { withPdf } from '../platform/pdf/pdfium.js';

/** What a camera would read from the QR code on a page of the PDF at `path`, counted from 0. */
export const scanQr = (path, index) =>
    withPdf({ path }, (pdf) => {
        const { pixels, width, height } = pdf.render(index, 0);
        const rgba = Uint8ClampedArray.from({ length: 4 * width * height }, (_, at) => pixels[at >> 2]);
        return jsQR(rgba, width, height)?.data;
    });
