import { createHash } from 'node:crypto';

const [PATH, IMAGE, FORM] = [2, 3, 5];
const GREY = 1;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 1;
// 200 dots to the inch on A4. A scanner may give a page any size, so the size in points says nothing.
const LONG_SIDE = 2340;

const indexesTo = (count) => Array.from({ length: count }, (_, at) => at);

/** What a PDFium page draws besides text. `out` points to room for a C function's answer. */
export function graphicsReader(memory, out) {
    const api = memory.wasmExports;
    const sizeOf = (page) => [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];

    const leavesOf = (object) =>
        api.FPDFPageObj_GetType(object) === FORM
            ? indexesTo(api.FPDFFormObj_CountObjects(object)).flatMap((at) =>
                  leavesOf(api.FPDFFormObj_GetObject(object, at)),
              )
            : [object];

    function areaOf(object) {
        api.FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12);
        const [left, bottom, right, top] = memory.HEAPF32.subarray(out / 4, out / 4 + 4);
        return (right - left) * (top - bottom);
    }

    function addBytes(hash, image) {
        const length = api.FPDFImageObj_GetImageDataRaw(image, 0, 0);
        const pointer = api.malloc(length);
        api.FPDFImageObj_GetImageDataRaw(image, pointer, length);
        hash.update(memory.HEAPU8.subarray(pointer, pointer + length));
        api.free(pointer);
    }

    return {
        /** The share of the page under pictures, a hash of those, and the count of its lines and shapes. */
        graphicsOf(page) {
            const hash = createHash('sha1');
            const [width, height] = sizeOf(page);
            let [area, shapes] = [0, 0];
            for (const at of indexesTo(api.FPDFPage_CountObjects(page))) {
                const object = api.FPDFPage_GetObject(page, at);
                const leaves = leavesOf(object);
                const ofType = (type) => leaves.filter((leaf) => api.FPDFPageObj_GetType(leaf) === type);
                const images = ofType(IMAGE);
                images.forEach((image) => addBytes(hash, image));
                if (images.length > 0) area += areaOf(object);
                shapes += ofType(PATH).length;
            }
            return { pictureShare: area / (width * height), pictureHash: hash.digest('hex'), shapes };
        },

        /** The page as `{ width, height, pixels }`, a byte of grey each, after some quarter `turns`. */
        render(page, turns) {
            const sides = turns % 2 ? sizeOf(page).reverse() : sizeOf(page);
            // Rows are padded to four bytes.
            const [width, height] = sides.map(
                (side) => 4 * Math.ceil((LONG_SIDE * side) / Math.max(...sides) / 4),
            );
            const bitmap = api.FPDFBitmap_CreateEx(width, height, GREY, 0, 0);
            api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
            api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, turns, WITH_ANNOTATIONS);
            const start = api.FPDFBitmap_GetBuffer(bitmap);
            const pixels = memory.HEAPU8.slice(start, start + width * height);
            api.FPDFBitmap_Destroy(bitmap);
            return { width, height, pixels };
        },
    };
}
