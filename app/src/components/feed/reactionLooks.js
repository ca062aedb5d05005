import { t, worded } from '../../i18n';

export const REACTION_LOOKS = worded(() => ({
    like: { label: t('Like'), icon: 'thumbs-up', tone: 'primary' },
    celebrate: { label: t('Celebrate'), icon: 'glass-cheers', tone: 'warning' },
    support: { label: t('Support'), icon: 'heart', tone: 'pink' },
}));
