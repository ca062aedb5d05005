import { useDispatch, useSelector } from 'react-redux';
import { t, useSpoken } from '../../i18n';
import { chooseLanguage } from '../../store/language';
import { toastError } from '../../utils/toast';
import LanguageField from '../common/LanguageField';

/** The reader's own language, before or after signing in. */
function LanguageChoice() {
    const dispatch = useDispatch();
    const { code } = useSpoken();
    const isChosen = useSelector(({ language, session }) =>
        Boolean(language.choice ?? session.employee?.language),
    );
    return (
        <LanguageField
            label={t('Language')}
            value={code}
            none={isChosen && t('Same as this device')}
            onChange={(next) => dispatch(chooseLanguage(next)).catch(toastError)}
        />
    );
}

export default LanguageChoice;
