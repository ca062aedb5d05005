import { t, worded } from '../../i18n';

export const CATEGORY_LOOKS = worded(() => ({
    contract: { label: t('Contract'), plural: t('Contracts'), icon: 'file-signature', tone: 'primary' },
    policy: { label: t('Policy'), plural: t('Policies'), icon: 'book', tone: 'cyan' },
    certificate: { label: t('Certificate'), plural: t('Certificates'), icon: 'award', tone: 'success' },
    other: { label: t('Other'), plural: t('Other'), icon: 'file-alt', tone: 'violet' },
}));
