import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { started } from '../platform/pdf/pdfium.js';

/** A PDF as it comes out of a scanner: a JPEG of each page, turned by some `degrees`, with a `stamp` of text if any. */
export async function scanOf(bytes, { degrees = 0.4, blur = 0.3, stamp } = {}) {
    const open = await started();
    const pictures = await open(await bytes, '', ({ pageCount, render }) =>
        Array.from({ length: pageCount }, (_, index) => render(index, 0)),
    );
    const pdf = await PDFDocument.create({ updateMetadata: false });
    for (const { pixels, width, height } of pictures) {
        const turned = sharp(pixels, { raw: { width, height, channels: 1 } }).rotate(degrees, {
            background: 'white',
        });
        const image = await pdf.embedJpg(await turned.blur(blur).jpeg({ quality: 60 }).toBuffer());
        const size = image.scale(0.36);
        const page = pdf.addPage([size.width, size.height]);
        page.drawImage(image, size);
        if (stamp) page.drawText(stamp, { x: 20, y: 20, size: 8 });
    }
    return Buffer.from(await pdf.save());
}
