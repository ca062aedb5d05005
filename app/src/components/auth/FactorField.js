import { t } from '../../i18n';
import FormText from '../form/FormText';

const FactorField = (props) => (
    <FormText
        name="secondFactor"
        label={t('Code from your app')}
        kind="code"
        autoComplete="one-time-code"
        hint={t('Lost your phone? Enter a recovery code.')}
        submits
        {...props}
    />
);

export default FactorField;
