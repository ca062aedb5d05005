import { t, worded } from '../../i18n';

const FACES = worded(() => ({
    1: { label: t('Awful'), icon: 'sad-tear', tone: 'error' },
    2: { label: t('Low [mood]'), icon: 'frown', tone: 'warning' },
    3: { label: t('Okay [mood]'), icon: 'meh', tone: 'info' },
    4: { label: t('Good [mood]'), icon: 'smile', tone: 'cyan' },
    5: { label: t('Great [mood]'), icon: 'grin-beam', tone: 'success' },
}));

export const SCORES = Object.keys(FACES).map(Number);

/** The face of a score, or the one nearest to an average. */
export const faceOf = (score) => FACES[Math.round(score)];
