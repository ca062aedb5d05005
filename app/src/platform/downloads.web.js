import axios from 'axios';

export async function fetchCopy(url, onProgress) {
    try {
        const onDownloadProgress = ({ progress }) => onProgress?.(progress ?? 0);
        const { data: blob, status } = await axios.get(url, { responseType: 'blob', onDownloadProgress });
        return { status, copy: { uri: URL.createObjectURL(blob), blob } };
    } catch (error) {
        return { status: error.response?.status ?? 0, copy: null };
    }
}

export const releaseCopy = async ({ uri }) => URL.revokeObjectURL(uri);

/** A page's copies go with it. */
export const forgetFetched = async () => {};
