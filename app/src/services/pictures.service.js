import { call } from './http.service';

const MOST_LINKS_A_CALL = 100;
const keyOf = ({ fileId, variant }) => `${fileId} ${variant}`;

let batch = null;

function startBatch() {
    const wanted = new Map();
    const links = new Promise((resolve) => setTimeout(resolve, 10)).then(async () => {
        if (batch?.wanted === wanted) batch = null;
        const { items } = await call({
            method: 'POST',
            url: '/files/links',
            data: { files: [...wanted.values()] },
        });
        return new Map(items.map((link) => [keyOf(link), link.url]));
    });
    return { wanted, links };
}

/** A fresh link to a picture, or undefined if it is gone. Pictures that ask together share one call. */
export async function pictureLink(picture) {
    if (!batch || batch.wanted.size === MOST_LINKS_A_CALL) batch = startBatch();
    batch.wanted.set(keyOf(picture), picture);
    return (await batch.links).get(keyOf(picture));
}
