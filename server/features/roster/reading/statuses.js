import { wordsOf } from '../../../../rules/text.js';

const either = (words) =>
    `(${words
        .trim()
        .split(/\s*,\s*/)
        .join('|')})`;

// Whole values, since one word more can turn any of them round.
const WORKING =
    either(`a, active, active employee, current, employed, hired, working, full ?time, part ?time, ft, pt,
    permanent, regular, temporary, temp, contract, contractor, casual, seasonal, intern, apprentice, probation,
    on probation, leave, on leave, leave of absence, loa, (paid|unpaid|maternity|paternity|parental|sick) leave, aktiv,
    vollzeit, teilzeit, elternzeit, actief, in dienst, actif, en poste, present, cdi, cdd, ac?tiv[oa], alta, attiv[oa],
    ferias, aktywn[ya], zatrudnion[ya], نشط`);
const IS_WORKING = new RegExp(`^${WORKING}( ${WORKING})*$`);

const GONE =
    either(`inactive?, terminated, termed, leaver, left, former, ex employee, resigned, retired, dismissed,
    fired, laid off, separated, deceased, deactivated, (not|non|no longer) (active|employed|working), inaktiv,
    nicht aktiv, ausgetreten, ausgeschieden, uit dienst, inactief, inactif, sortie?, partie?, licenciee?, inac?tiv[oa],
    baja, despedid[oa], desligad[oa], demitid[oa], cessat[oa], nieaktywn[ya], zwolnion[ya], غير نشط`);
const IS_GONE = new RegExp(`^(t|i|term)$|(^| )${GONE}( |$)`);
const IS_DENIED = new RegExp(`(^| )(not|non|never|to be) ${GONE}`);

const YES = /^(y|yes|true|1|ja|oui|si|sim|tak)$/;
const NO = /^(n|no|false|0|nein|nee|non|nao|nie)$/;

/** What "yes" means in a column of this title: true for active, false for gone, or undefined where it is not asked. */
function meaningOfYes(title) {
    if (/inactiv|terminated/i.test(title)) return false;
    return /a[ck]?ti[vf]/i.test(title) || undefined;
}

/** Whether a status says that the person works here: true, false, or undefined where HR must be asked. */
export function isActiveStatus(title, value) {
    const words = wordsOf(value).join(' ');
    if (!words || IS_WORKING.test(words)) return true;
    const yes = meaningOfYes(title);
    if (yes !== undefined && (YES.test(words) || NO.test(words))) return YES.test(words) === yes;
    // Under "Active", T is true.
    if (IS_DENIED.test(words) || (yes && words === 't')) return undefined;
    return IS_GONE.test(words) ? false : undefined;
}
