import QRCode from 'qrcode';

/** The empty squares that a scanner needs on each side. */
const QUIET = 4;

/** Draws a QR code, with its quiet zone, as a square of `size` points. A run of dark squares is one rectangle. */
export function drawQr(doc, text, x, y, size) {
    const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' });
    doc.save()
        .translate(x, y)
        .scale(size / (modules.size + 2 * QUIET));
    for (let row = 0; row < modules.size; row++) {
        const line = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
        for (const run of line.matchAll(/1+/g)) doc.rect(QUIET + run.index, QUIET + row, run[0].length, 1);
    }
    doc.fill('black').restore();
}
