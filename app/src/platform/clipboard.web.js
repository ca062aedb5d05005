export async function copyText(text) {
    if (!navigator.clipboard)
        throw new Error('This browser copies only over https. Select the text and copy it.');
    await navigator.clipboard.writeText(text);
}
