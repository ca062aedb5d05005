import { MINUTE } from '../../../rules/days';

const fileOf = ({ blob, name, mime }) => new File([blob], name, { type: mime });

/** The browser shows its own download, so there is nothing to say. */
export async function saveCopy(copy) {
    const href = URL.createObjectURL(fileOf(copy));
    Object.assign(document.createElement('a'), { href, download: copy.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    return null;
}

/** Browsers on phones can share files; many on desks cannot. */
export const canShare = (copy) => Boolean(navigator.canShare?.({ files: [fileOf(copy)] }));

export async function shareCopy(copy) {
    try {
        await navigator.share({ files: [fileOf(copy)] });
    } catch (error) {
        if (error.name !== 'AbortError') throw error;
    }
}

export const forgetHandedOut = async () => {};
