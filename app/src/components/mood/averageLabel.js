import { t } from '../../i18n';
import { numberLabel } from '../../i18n/formats';

/** "3.7", or at an end of the scale its band. */
export function averageLabel({ average, band }) {
    if (average === null) return undefined;
    if (band === 'low') return t('{average, number} or less', { average });
    if (band === 'high') return t('{average, number} or more', { average });
    return numberLabel(average, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}
