import { t } from '../i18n';

export async function copyText(text) {
    if (!navigator.clipboard)
        throw new Error(t('This browser copies only over https. Select the text and copy it.'));
    await navigator.clipboard.writeText(text);
}
