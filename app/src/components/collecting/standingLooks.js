import { t, worded } from '../../i18n';

/** How a person stands with a document that is asked of them. */
export const STANDING_LOOKS = worded(() => ({
    valid: { label: t('Valid'), tone: 'success' },
    expiring: { label: t('Expiring'), tone: 'warning' },
    expired: { label: t('Expired'), tone: 'error' },
    waiting: { label: t('Waiting'), tone: 'info' },
    missing: { label: t('Missing'), tone: 'error' },
}));
