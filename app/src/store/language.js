import { bestLanguage } from '../../../rules/languages';
import { speak, spoken } from '../i18n';
import { deviceLanguages } from '../platform/deviceLanguage';
import { storage } from '../platform/storage';
import { refetch } from '../services/endpoints';
import { setLanguage } from '../services/http.service';
import { readCatalogue, readLanguages, saveLanguage } from '../services/languages.service';
import { languageChanged } from './languageSlice';
import { accountIdOf, ownLanguageChosen } from './sessionSlice';

const CHOICE_KEY = 'languageChoice';
const LONGEST_SPLASH_MS = 2000;

/** The code of the language to speak: the one chosen, then the device's, then the company's. */
export function wantedLanguage({ language: { items, choice, companyLanguage }, session: { employee } }) {
    const tags = [
        choice,
        employee?.language,
        ...deviceLanguages(),
        employee?.company.language,
        companyLanguage,
    ];
    return bestLanguage(
        tags.filter(Boolean),
        items.map(({ code }) => code),
    );
}

const looksOf = ({ locale, direction, firstDay, app }) => JSON.stringify([locale, direction, firstDay, app]);

/** Speaks the wanted language, and reads again what the server has worded in another. */
export const followLanguage = () => async (dispatch, getState) => {
    const code = wantedLanguage(getState());
    if (!code) return;
    setLanguage(code);
    await readCatalogue(code, (catalogue) => {
        if (wantedLanguage(getState()) !== code) return;
        const isAnother = spoken().code !== code;
        if (isAnother || looksOf(catalogue) !== looksOf(spoken())) speak(catalogue);
        if (isAnother) dispatch(refetch());
    });
};

/** Learns which languages the present server has, and speaks the right one. */
export const settleLanguage = () => async (dispatch) => {
    const settled = () => dispatch(languageChanged({ isSettled: true }));
    const timer = setTimeout(settled, LONGEST_SPLASH_MS);
    dispatch(languageChanged({ choice: await storage.read(CHOICE_KEY).catch(() => null) }));
    await readLanguages((languages) => {
        dispatch(languageChanged(languages));
        return dispatch(followLanguage());
    });
    clearTimeout(timer);
    settled();
};

const chooseOnDevice = (choice) => (dispatch) => {
    dispatch(languageChanged({ choice }));
    return storage.write(CHOICE_KEY, choice);
};

/** A person's choice goes with them to every device. Null follows the device again. */
export const chooseLanguage = (code) => async (dispatch, getState) => {
    if (!accountIdOf(getState())) return dispatch(chooseOnDevice(code));
    await saveLanguage(code);
    dispatch(ownLanguageChosen(code));
    return dispatch(chooseOnDevice(null));
};

/** What was chosen before signing in becomes the person's own, and so does not pass to the device's next user. */
export const adoptChoice = () => async (dispatch, getState) => {
    const { choice } = getState().language;
    if (choice && accountIdOf(getState())) await dispatch(chooseLanguage(choice)).catch(() => {});
};
