import { MEGABYTE } from '../../../rules/files';
import { t } from '../i18n';

export const sizeLabel = (bytes) =>
    bytes < MEGABYTE
        ? t('{size, number} kB', { size: Math.max(1, Math.round(bytes / 1024)) })
        : t('{size, number} MB', { size: Math.round((10 * bytes) / MEGABYTE) / 10 });
