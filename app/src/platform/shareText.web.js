async function share(text) {
    try {
        await navigator.share({ text });
    } catch (error) {
        if (error.name !== 'AbortError') throw error;
    }
}

export const shareText = navigator.share ? share : null;
